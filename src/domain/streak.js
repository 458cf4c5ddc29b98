import AppError from './AppError';

export const MIN_DAILY_GOAL_PAGES = 1;
export const MAX_DAILY_GOAL_PAGES = 100;

export const assertDailyGoalValid = dailyGoalPages => {
  if (
    !Number.isInteger(dailyGoalPages) ||
    dailyGoalPages < MIN_DAILY_GOAL_PAGES ||
    dailyGoalPages > MAX_DAILY_GOAL_PAGES
  ) {
    throw new AppError(
      'dailyGoalInvalid',
      `dailyGoalPages must be between ${MIN_DAILY_GOAL_PAGES} and ${MAX_DAILY_GOAL_PAGES}, got ${dailyGoalPages}`,
    );
  }
};

/** A streak that reached yesterday stays current until today ends. */
export const getCurrentStreak = (todayStats, yesterdayStats) =>
  todayStats.isGoalMet ? todayStats.streakLength : yesterdayStats.streakLength;
