import Animated from 'react-native-reanimated';
import useAnimationStyle from 'theme/useAnimationStyle';
import useStyles from './styles';

const TRANSITION = {
  transitionProperty: ['backgroundColor', 'transform'],
  transitionDuration: 160,
};

const ToggleIndicator = ({isOn, disabled}) => {
  const styles = useStyles();
  const transition = useAnimationStyle(TRANSITION);

  return (
    <Animated.View
      style={[
        styles.track,
        isOn && styles.trackOn,
        disabled && styles.disabled,
        transition,
      ]}>
      <Animated.View
        style={[styles.thumb, isOn && styles.thumbOn, transition]}
      />
    </Animated.View>
  );
};

export default ToggleIndicator;
