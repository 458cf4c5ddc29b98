import {View} from 'react-native';
import Animated from 'react-native-reanimated';
import Entrance from 'common/Entrance/Entrance';
import useAnimationStyle from 'theme/useAnimationStyle';
import useStyles from './styles';

const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'];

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

const Viewfinder = ({isBusy, overlay, children}) => {
  const styles = useStyles();
  const sweep = useAnimationStyle(SWEEP);

  return (
    <View style={styles.viewfinder}>
      {CORNERS.map(corner => (
        <View key={corner} style={[styles.corner, styles[corner]]} />
      ))}
      <View style={styles.preview}>
        {children}
        {overlay ? (
          <Entrance style={styles.scrim}>
            {isBusy && sweep ? (
              <Animated.View style={[styles.scanLine, sweep]} />
            ) : null}
            <View style={styles.overlay}>{overlay}</View>
          </Entrance>
        ) : null}
      </View>
    </View>
  );
};

export default Viewfinder;
