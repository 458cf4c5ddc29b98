import {useNavigation} from '@react-navigation/native';
import {getHours} from 'date-fns/getHours';
import {Pressable} from 'react-native';
import {useSelector} from 'react-redux';
import Entrance from 'common/Entrance/Entrance';
import Fox from 'common/Fox/Fox';
import strings from 'localization/strings';
import {ROUTE_COMPANION} from 'navigation/routes';
import {selectCurrentTime} from 'store/clock/clockSelectors';
import {
  selectCompanionName,
  selectCompanionStage,
} from 'store/companion/companionSelectors';
import {selectLastCredit} from 'store/scan/scanSelectors';
import useStyles from './styles';

const NIGHT_START_HOUR = 23;
const NIGHT_END_HOUR = 6;

/** The fox sleeps at night, until a page is credited. */
const selectRestingMood = state => {
  const hour = getHours(selectCurrentTime(state));
  const isNight = hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
  return isNight && !selectLastCredit(state) ? 'sleeping' : 'idle';
};

const CompanionButton = ({size, credit}) => {
  const navigation = useNavigation();
  const styles = useStyles();
  const name = useSelector(selectCompanionName);
  const stage = useSelector(selectCompanionStage);
  const restingMood = useSelector(selectRestingMood);

  return (
    <Pressable
      role="button"
      aria-label={strings.home.formatCompanion(name, stage)}
      onPress={() => navigation.navigate(ROUTE_COMPANION)}
      style={({pressed}) => [styles.fox, pressed && styles.foxPressed]}>
      <Entrance
        animation="pop"
        isEnabled={Boolean(credit?.hasReachedStage)}
        style={styles.foxGrowth}>
        <Fox stage={stage} size={size} mood={credit ? 'happy' : restingMood} />
      </Entrance>
    </Pressable>
  );
};

export default CompanionButton;
