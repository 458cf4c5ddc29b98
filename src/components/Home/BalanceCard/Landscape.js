import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import useTheme from 'theme/useTheme';
import Rays from '../Celebration/Rays';
import useStyles from './styles';

const FAR_HILL = 'M0 16Q80 -8 180 14T350 16V50H0Z';
const NEAR_HILL = 'M0 36Q175 18 350 35V50H0Z';

const Hill = ({path, color}) => {
  const styles = useStyles();

  return (
    <View style={styles.hill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 350 50"
        preserveAspectRatio="none">
        <Path d={path} fill={color} />
      </Svg>
    </View>
  );
};

/** The hills, and between them the glow behind the fox. */
const Landscape = ({foxSize, hasRays}) => {
  const {colors} = useTheme();
  const styles = useStyles();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Hill path={FAR_HILL} color={colors.heroHillFar} />
      <View style={[styles.glow, {width: foxSize, height: foxSize}]}>
        {hasRays ? <Rays size={foxSize * 2} /> : null}
      </View>
      <Hill path={NEAR_HILL} color={colors.heroHillNear} />
    </View>
  );
};

export default Landscape;
