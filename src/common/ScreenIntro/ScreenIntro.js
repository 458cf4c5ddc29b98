import {View} from 'react-native';
import IconHalo from 'common/IconHalo/IconHalo';
import TitledMessage from 'common/TitledMessage/TitledMessage';
import useIsShortWindow from 'hooks/useIsShortWindow';
import useStyles from './styles';

/** Opens a screen that asks for a decision. A short window omits the icon. */
const ScreenIntro = ({icon, iconSize, tone, title, message}) => {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();

  return (
    <View style={styles.intro}>
      {icon && !isShortWindow ? (
        <IconHalo icon={icon} tone={tone} size={iconSize} style={styles.icon} />
      ) : null}
      <TitledMessage title={title} message={message} isLarge={!isShortWindow} />
    </View>
  );
};

export default ScreenIntro;
