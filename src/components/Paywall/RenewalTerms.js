import {View} from 'react-native';
import Button from 'common/Button/Button';
import useOpenUrl from 'common/ExternalLink/useOpenUrl';
import {TextCaption} from 'common/Text/Text';
import useServices from 'hooks/useServices';
import strings from 'localization/strings';
import useStyles from './styles';

const RenewalTerms = () => {
  const styles = useStyles();
  const {billing, legalUrls} = useServices();
  const openUrl = useOpenUrl();

  return (
    <View>
      <View style={styles.links}>
        {['terms', 'privacy'].map(documentName => (
          <Button
            key={documentName}
            role="link"
            variant="text"
            color="textMuted"
            label={strings.paywall[documentName]}
            onPress={() => openUrl(legalUrls[documentName])}
          />
        ))}
      </View>
      <TextCaption align="center">
        {strings.paywall.formatTerms(billing.store)}
      </TextCaption>
    </View>
  );
};

export default RenewalTerms;
