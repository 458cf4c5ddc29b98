import {createSelector} from '@reduxjs/toolkit';
import {shiftDay} from 'domain/day';
import {FREE_CHART_DAY_COUNT} from 'domain/entitlement';
import {getCurrentStreak} from 'domain/streak';
import {selectIsPremium} from 'store/billing/billingSelectors';
import {selectToday} from 'store/clock/clockSelectors';
import {selectDailyGoalPages} from 'store/settings/settingsSelectors';

const createEmptyStats = (day, goalPages) => ({
  day,
  pageCount: 0,
  earnedSeconds: 0,
  spentSeconds: 0,
  goalPages,
  streakLength: 0,
  isGoalMet: false,
});

const selectAllowedDayCount = (state, dayCount) =>
  selectIsPremium(state) ? dayCount : Math.min(dayCount, FREE_CHART_DAY_COUNT);

/** `(state, dayCount)` gives one entry per day, ending today; at most 7 without premium. */
export const selectRecentDailyStats = createSelector(
  [
    state => state.progress.dailyStats,
    selectToday,
    selectDailyGoalPages,
    selectAllowedDayCount,
  ],
  (dailyStats, today, goalPages, dayCount) =>
    Array.from({length: dayCount}, (_, index) => {
      const day = shiftDay(today, index + 1 - dayCount);
      return (
        dailyStats.find(stats => stats.day === day) ??
        createEmptyStats(day, goalPages)
      );
    }),
);

export const selectTodayStats = state => selectRecentDailyStats(state, 1)[0];

export const selectCurrentStreak = state => {
  const [yesterdayStats, todayStats] = selectRecentDailyStats(state, 2);
  return getCurrentStreak(todayStats, yesterdayStats);
};

export const selectBestStreak = state => state.progress.bestStreak;
