import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useTheme from 'theme/useTheme';

/** Keeps the light status bar legible when WelcomeHero scrolls away. */
const StatusBarBackdrop = () => {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={{height: insets.top, backgroundColor: colors.heroUnlockedTop}}
    />
  );
};

export default StatusBarBackdrop;
