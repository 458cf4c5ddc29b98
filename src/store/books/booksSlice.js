import createSnapshotReducer from 'store/createSnapshotReducer';

export default createSnapshotReducer([], snapshot => snapshot.books);
