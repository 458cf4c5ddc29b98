import createSnapshotReducer from 'store/createSnapshotReducer';

export default createSnapshotReducer(
  {name: null, totalPages: 0},
  snapshot => snapshot.companion,
);
