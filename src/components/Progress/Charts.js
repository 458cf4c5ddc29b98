import {memo} from 'react';
import {useSelector} from 'react-redux';
import strings from 'localization/strings';
import {selectRecentDailyStats} from 'store/progress/progressSelectors';
import {selectDailyGoalPages} from 'store/settings/settingsSelectors';
import ChartCard from './BarChart/ChartCard';
import roundToMinutes from './roundToMinutes';

const EARNED_COLOR = 'chartEarned';
const SPENT_COLOR = 'chartSpent';

const text = strings.progress;

const createPagesColumn = stats => ({
  day: stats.day,
  description: text.formatDayPages(stats),
  bars: [
    {value: stats.pageCount, color: stats.isGoalMet ? 'chart' : 'chartMuted'},
  ],
});

const createMinutesColumn = stats => {
  const earnedMinutes = roundToMinutes(stats.earnedSeconds);
  const spentMinutes = roundToMinutes(stats.spentSeconds);
  return {
    day: stats.day,
    description: text.formatDayMinutes(earnedMinutes, spentMinutes),
    bars: [
      {value: earnedMinutes, color: EARNED_COLOR},
      {value: spentMinutes, color: SPENT_COLOR},
    ],
  };
};

const Charts = ({dayCount}) => {
  const goalPages = useSelector(selectDailyGoalPages);
  const dailyStats = useSelector(state =>
    selectRecentDailyStats(state, dayCount),
  );
  const sumField = name =>
    dailyStats.reduce((sum, stats) => sum + stats[name], 0);
  const earnedMinutes = roundToMinutes(sumField('earnedSeconds'));
  const spentMinutes = roundToMinutes(sumField('spentSeconds'));

  return (
    <>
      <ChartCard
        title={strings.common.formatPages(sumField('pageCount'))}
        legend={[
          {
            label: text.formatGoal(goalPages),
            color: 'textMuted',
            isDashed: true,
          },
        ]}
        columns={dailyStats.map(createPagesColumn)}
        goal={goalPages}
      />
      <ChartCard
        title={text.minutes}
        legend={[
          {label: text.formatEarned(earnedMinutes), color: EARNED_COLOR},
          {label: text.formatSpent(spentMinutes), color: SPENT_COLOR},
        ]}
        columns={dailyStats.map(createMinutesColumn)}
      />
    </>
  );
};

export default memo(Charts);
