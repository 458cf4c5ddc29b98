import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Icon from 'common/Icon/Icon';
import strings from 'localization/strings';
import {
  selectCurrentStreak,
  selectRecentDailyStats,
} from 'store/progress/progressSelectors';
import StatCard from './StatCard';
import useStyles from './styles';

const FLAME_COUNT = 7;

const StreakCard = ({isHighlighted}) => {
  const styles = useStyles();
  const streakLength = useSelector(selectCurrentStreak);
  const dailyStats = useSelector(state =>
    selectRecentDailyStats(state, FLAME_COUNT),
  );
  const inactiveColor = isHighlighted ? 'surface' : 'track';

  return (
    <StatCard
      isHighlighted={isHighlighted}
      title={strings.home.streak}
      value={streakLength}
      unit={strings.home.formatStreakUnit(streakLength)}>
      <View style={styles.spreadRow}>
        {dailyStats.map(({day, isGoalMet}) => (
          <Icon
            key={day}
            name="fire"
            size={20}
            color={isGoalMet ? 'streak' : inactiveColor}
            style={styles.flame}
          />
        ))}
      </View>
    </StatCard>
  );
};

export default StreakCard;
