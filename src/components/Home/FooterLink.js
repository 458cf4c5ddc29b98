import {useNavigation} from '@react-navigation/native';
import {Pressable, View} from 'react-native';
import Icon from 'common/Icon/Icon';
import {TextBodyMedium, TextCaption} from 'common/Text/Text';
import strings from 'localization/strings';
import useStyles from './styles';

// The footer does not scroll, so larger text would cover the balance.
const MAX_FONT_SCALE = 1.5;

const FooterLink = ({
  route,
  icon,
  iconColor = 'textMuted',
  label,
  caption,
  needsTimeConfirmation,
}) => {
  const navigation = useNavigation();
  const styles = useStyles();
  const warning = needsTimeConfirmation ? strings.time.confirmTime : null;

  return (
    <Pressable
      role="button"
      aria-label={[label, caption, warning].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate(route)}
      style={({pressed}) => [styles.link, pressed && styles.linkPressed]}>
      <View style={styles.linkRow}>
        <Icon name={icon} size={18} color={iconColor} />
        <TextBodyMedium
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.linkLabel}>
          {label}
        </TextBodyMedium>
      </View>
      {caption ? (
        <TextCaption align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {caption}
        </TextCaption>
      ) : null}
      {warning ? (
        <TextCaption
          color="warning"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {warning}
        </TextCaption>
      ) : null}
    </Pressable>
  );
};

export default FooterLink;
