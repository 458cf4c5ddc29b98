import {useSelector} from 'react-redux';
import Icon from 'common/Icon/Icon';
import ProgressBar from 'common/ProgressBar/ProgressBar';
import strings from 'localization/strings';
import {selectTodayStats} from 'store/progress/progressSelectors';
import StatCard from './StatCard';

const TodayCard = ({isHighlighted}) => {
  const {pageCount, goalPages, isGoalMet} = useSelector(selectTodayStats);

  return (
    <StatCard
      isHighlighted={isHighlighted}
      title={strings.home.today}
      badge={
        isGoalMet ? (
          <Icon name="check-circle" size={18} color="positive" />
        ) : null
      }
      value={pageCount}
      unit={strings.home.formatGoal(goalPages)}>
      <ProgressBar
        progress={pageCount / goalPages}
        color={isGoalMet ? 'chartEarned' : 'chart'}
      />
    </StatCard>
  );
};

export default TodayCard;
