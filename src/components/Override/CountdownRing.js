import ProgressRing from 'common/ProgressRing/ProgressRing';
import {TextBalance} from 'common/Text/Text';
import {OVERRIDE_SECONDS} from 'domain/override';
import strings from 'localization/strings';
import useStyles from './styles';

const CountdownRing = ({remainingSeconds}) => {
  const styles = useStyles();

  return (
    <ProgressRing
      accessible
      role="timer"
      aria-label={strings.override.formatCountdownLabel(remainingSeconds)}
      progress={remainingSeconds / OVERRIDE_SECONDS}
      size={224}
      strokeWidth={12}
      style={styles.countdown}>
      <TextBalance>
        {strings.time.formatCountdown(remainingSeconds)}
      </TextBalance>
    </ProgressRing>
  );
};

export default CountdownRing;
