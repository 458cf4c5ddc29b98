import {useSelector} from 'react-redux';
import Entrance from 'common/Entrance/Entrance';
import Pill from 'common/Pill/Pill';
import strings from 'localization/strings';
import {selectBalanceSeconds} from 'store/ledger/ledgerSelectors';
import {selectOverrideRemainingSeconds} from 'store/override/overrideSelectors';
import useStyles from './styles';

const APPEARANCES = {
  locked: {icon: 'lock', tone: 'hero'},
  unlocked: {icon: 'lock-open-variant', tone: 'heroPositive'},
  override: {icon: 'lifebuoy', tone: 'gold'},
  paused: {icon: 'pause-circle', tone: 'hero'},
};

const LockPill = ({lockState, isAnimated}) => {
  const styles = useStyles();
  const balanceSeconds = useSelector(selectBalanceSeconds);
  const overrideSeconds = useSelector(selectOverrideRemainingSeconds);
  const labels = {
    locked: strings.home.locked,
    unlocked: strings.home.formatUnlocked(balanceSeconds),
    override: strings.home.formatOverrideRunning(overrideSeconds),
    paused: strings.home.paused,
  };

  return (
    <Entrance animation="pop" isEnabled={isAnimated} style={styles.lockPill}>
      <Pill label={labels[lockState]} {...APPEARANCES[lockState]} />
    </Entrance>
  );
};

export default LockPill;
