import {createReducer} from '@reduxjs/toolkit';
import {snapshotLoaded} from './snapshot';

/** Creates the reducer of a slice that only mirrors part of the snapshot. */
const createSnapshotReducer = (initialState, selectFromSnapshot) =>
  createReducer(initialState, builder =>
    builder.addCase(snapshotLoaded, (state, {payload}) =>
      selectFromSnapshot(payload),
    ),
  );

export default createSnapshotReducer;
