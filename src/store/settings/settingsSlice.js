import createSnapshotReducer from 'store/createSnapshotReducer';

export default createSnapshotReducer(
  {selectionToken: null},
  snapshot => snapshot.settings,
);
