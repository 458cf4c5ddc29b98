import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useSelector} from 'react-redux';
import {TextCaption, TextSubheading, TextTitle} from 'common/Text/Text';
import {COOLDOWN_SECONDS} from 'domain/scan';
import strings from 'localization/strings';
import {selectCooldownRemainingSeconds} from 'store/scan/scanSelectors';
import useTheme from 'theme/useTheme';
import useStyles, {RING_SIZE} from './styles';

const STROKE_WIDTH = 6;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

const Cooldown = () => {
  const {colors} = useTheme();
  const styles = useStyles();
  const remainingSeconds = useSelector(selectCooldownRemainingSeconds);
  const arcLength = (CIRCUMFERENCE * remainingSeconds) / COOLDOWN_SECONDS;

  return (
    <View accessible role="timer" style={styles.cooldown}>
      <View aria-hidden style={styles.ring}>
        <View style={styles.arc}>
          <Svg width={RING_SIZE} height={RING_SIZE}>
            <Circle {...CIRCLE_PROPS} stroke={colors.cameraControl} />
            <Circle
              {...CIRCLE_PROPS}
              stroke={colors.gold}
              strokeDasharray={[arcLength, CIRCUMFERENCE]}
              strokeLinecap="round"
            />
          </Svg>
        </View>
        <TextTitle color="onCamera">{remainingSeconds}</TextTitle>
      </View>
      <TextSubheading color="onCamera" align="center">
        {strings.scan.cooldownTitle}
      </TextSubheading>
      <TextCaption color="onCameraMuted" align="center">
        {strings.scan.formatCooldownHint(remainingSeconds)}
      </TextCaption>
    </View>
  );
};

export default Cooldown;
