import {ActivityIndicator} from 'react-native';
import Animated from 'react-native-reanimated';
import useAnnouncement from 'common/Announcement/useAnnouncement';
import {TextBodyLarge} from 'common/Text/Text';
import useAnimationStyle from 'theme/useAnimationStyle';
import useTheme from 'theme/useTheme';
import useStyles from './styles';

const SWEEP = {
  animationName: {
    from: {transform: [{translateY: '-98%'}]},
    to: {transform: [{translateY: '0%'}]},
  },
  animationDuration: 1100,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

const BusyIndicator = ({message}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const sweep = useAnimationStyle(SWEEP);
  useAnnouncement(message);

  return (
    <>
      {sweep ? <Animated.View style={[styles.scanLine, sweep]} /> : null}
      <ActivityIndicator aria-hidden size="large" color={colors.onCamera} />
      <TextBodyLarge color="onCamera" align="center">
        {message}
      </TextBodyLarge>
    </>
  );
};

export default BusyIndicator;
