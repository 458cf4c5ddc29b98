import {useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';
import StageRibbon from '../Celebration/StageRibbon';
import Balance from './Balance';
import BalanceCaption from './BalanceCaption';
import CompanionButton from './CompanionButton';
import Landscape from './Landscape';
import selectDisplayedLockState from './selectDisplayedLockState';
import Sky from './Sky';
import StageProgress from './StageProgress';
import useStyles from './styles';

const MAX_FOX_SIZE = 176;

/** `credit` is the credit whose animation is playing, or null. */
const BalanceCard = ({credit}) => {
  const styles = useStyles();
  const lockState = useSelector(selectDisplayedLockState);
  const {width, height} = useWindowDimensions();
  const foxSize = Math.round(
    Math.min(width * 0.43, height * 0.2, MAX_FOX_SIZE),
  );
  const hasReachedStage = Boolean(credit?.hasReachedStage);

  return (
    <View style={styles.card}>
      <View style={styles.scene}>
        <Sky
          isUnlocked={lockState === 'unlocked' || lockState === 'override'}
        />
        <Landscape foxSize={foxSize} hasRays={hasReachedStage} />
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
        {hasReachedStage ? <StageRibbon /> : <StageProgress />}
      </View>
    </View>
  );
};

export default BalanceCard;
