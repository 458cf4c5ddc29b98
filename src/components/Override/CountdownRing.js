import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {TextBalance} from 'common/Text/Text';
import {OVERRIDE_SECONDS} from 'domain/override';
import strings from 'localization/strings';
import useTheme from 'theme/useTheme';
import useStyles, {RING_SIZE} from './styles';

const STROKE_WIDTH = 12;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

const CountdownRing = ({remainingSeconds}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const arcLength = (CIRCUMFERENCE * remainingSeconds) / OVERRIDE_SECONDS;

  return (
    <View
      accessible
      role="timer"
      aria-label={strings.override.formatCountdownLabel(remainingSeconds)}
      style={styles.countdown}>
      <View style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.track} />
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.positive}
            strokeLinecap="round"
            strokeDasharray={[arcLength, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <TextBalance>
        {strings.time.formatCountdown(remainingSeconds)}
      </TextBalance>
    </View>
  );
};

export default CountdownRing;
