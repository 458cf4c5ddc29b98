export const selectSelectionToken = state => state.settings.selectionToken;

export const selectHasBlockedSet = state =>
  selectSelectionToken(state) !== null;

export const selectSelectionSummary = state => state.settings.selectionSummary;

export const selectDailyGoalPages = state => state.settings.dailyGoalPages;

export const selectSecondsPerPage = state => state.settings.secondsPerPage;
