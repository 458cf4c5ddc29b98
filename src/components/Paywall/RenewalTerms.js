import {View} from 'react-native';
import LegalLinks from 'common/LegalLinks/LegalLinks';
import {TextCaption} from 'common/Text/Text';
import useServices from 'hooks/useServices';
import strings from 'localization/strings';

const RenewalTerms = () => {
  const {billing} = useServices();

  return (
    <View>
      <LegalLinks />
      <TextCaption align="center">
        {strings.paywall.formatTerms(billing.store)}
      </TextCaption>
    </View>
  );
};

export default RenewalTerms;
