import createSnapshotReducer from 'store/createSnapshotReducer';

export default createSnapshotReducer(
  {dailyStats: [], bestStreak: 0},
  ({dailyStats, bestStreak}) => ({dailyStats, bestStreak}),
);
