import {useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';
import Sky from 'common/FoxScene/Sky';
import {selectLockState} from 'store/enforcement/enforcementSelectors';
import Milestones from '../Celebration/Milestones';
import {isMilestone} from '../Celebration/useCelebration';
import Balance from './Balance';
import BalanceCaption from './BalanceCaption';
import CompanionButton from './CompanionButton';
import Landscape from './Landscape';
import StageProgress from './StageProgress';
import Stars from './Stars';
import useStyles from './styles';

const MAX_FOX_SIZE = 176;
const FOX_WIDTH_RATIO = 0.43;
const FOX_HEIGHT_RATIO = 0.2;

const getFoxSize = ({width, height}) =>
  Math.round(
    Math.min(width * FOX_WIDTH_RATIO, height * FOX_HEIGHT_RATIO, MAX_FOX_SIZE),
  );

/** `credit` is the credit whose animation is playing, or null. */
const BalanceCard = ({credit}) => {
  const styles = useStyles();
  const lockState = useSelector(selectLockState);
  const foxSize = getFoxSize(useWindowDimensions());

  return (
    <View style={styles.card}>
      <View style={styles.scene}>
        <Sky isLocked={lockState === 'locked' || lockState === 'paused'} />
        <Stars />
        <Landscape foxSize={foxSize} hasRays={credit?.hasReachedStage} />
        <Balance
          key={credit?.scanId}
          lockState={lockState}
          earnedSeconds={credit?.earnedSeconds ?? 0}
        />
        <View style={styles.companionRow}>
          <BalanceCaption lockState={lockState} />
          <CompanionButton size={foxSize} credit={credit} />
        </View>
      </View>
      <View style={styles.footer}>
        {isMilestone(credit) ? (
          <Milestones credit={credit} />
        ) : (
          <StageProgress />
        )}
      </View>
    </View>
  );
};

export default BalanceCard;
