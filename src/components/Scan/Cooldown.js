import {View} from 'react-native';
import {useSelector} from 'react-redux';
import ProgressRing from 'common/ProgressRing/ProgressRing';
import {TextCaption, TextSubheading, TextTitle} from 'common/Text/Text';
import {COOLDOWN_SECONDS} from 'domain/scan';
import strings from 'localization/strings';
import {selectCooldownRemainingSeconds} from 'store/scan/scanSelectors';
import useStyles from './styles';

const Cooldown = () => {
  const styles = useStyles();
  const remainingSeconds = useSelector(selectCooldownRemainingSeconds);

  return (
    <View accessible role="timer" style={styles.cooldown}>
      <ProgressRing
        aria-hidden
        progress={remainingSeconds / COOLDOWN_SECONDS}
        size={88}
        strokeWidth={6}
        color="gold"
        trackColor="cameraControl"
        style={styles.ring}>
        <TextTitle color="onCamera">{remainingSeconds}</TextTitle>
      </ProgressRing>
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
