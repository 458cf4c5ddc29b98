import {View} from 'react-native';
import {TextBody, TextTitle} from 'common/Text/Text';
import strings from 'localization/strings';

const Headline = ({reason}) => (
  <View>
    <TextTitle role="heading" align="center">
      {strings.paywall.headlines[reason]}
    </TextTitle>
    <TextBody color="textMuted" align="center">
      {strings.paywall.freeNote}
    </TextBody>
  </View>
);

export default Headline;
