import createSnapshotReducer from 'store/createSnapshotReducer';

export default createSnapshotReducer({user: null}, ({user}) => ({user}));
