import {createSlice} from '@reduxjs/toolkit';
import {snapshotLoaded} from 'store/snapshot';

const authSlice = createSlice({
  name: 'auth',
  initialState: {user: null, isDeletionDeferred: false},
  reducers: {
    deletionDeferred: state => {
      state.isDeletionDeferred = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(snapshotLoaded, (state, {payload: {user}}) => {
      state.user = user;
      if (!user) {
        state.isDeletionDeferred = false;
      }
    }),
});

export const {deletionDeferred} = authSlice.actions;
export default authSlice.reducer;
