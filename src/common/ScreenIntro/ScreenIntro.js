import {View} from 'react-native';
import IconHalo from 'common/IconHalo/IconHalo';
import useIsShortWindow from 'common/ShortWindow/useIsShortWindow';
import {TextBody, TextHeading, TextTitle} from 'common/Text/Text';
import useStyles from './styles';

/** Opens a screen that asks for a decision. A short window omits the icon. */
const ScreenIntro = ({icon, iconSize, tone, title, message}) => {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const Title = isShortWindow ? TextHeading : TextTitle;

  return (
    <View style={styles.intro}>
      {icon && !isShortWindow ? (
        <IconHalo icon={icon} tone={tone} size={iconSize} style={styles.icon} />
      ) : null}
      <Title role="heading" align="center">
        {title}
      </Title>
      {message ? (
        <TextBody color="textMuted" align="center">
          {message}
        </TextBody>
      ) : null}
    </View>
  );
};

export default ScreenIntro;
