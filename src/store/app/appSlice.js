import {createSlice} from '@reduxjs/toolkit';

const appSlice = createSlice({
  name: 'app',
  initialState: {
    // 'loading' | 'ready' | 'failed'
    launchStatus: 'loading',
    launchErrorCode: null,
    isOnline: true,
    isForeground: true,
  },
  reducers: {
    launchSucceeded: state => {
      state.launchStatus = 'ready';
      state.launchErrorCode = null;
    },
    launchFailed: (state, {payload: errorCode}) => {
      state.launchStatus = 'failed';
      state.launchErrorCode = errorCode;
    },
    connectivityChanged: (state, {payload: isOnline}) => {
      state.isOnline = isOnline;
    },
    foregroundChanged: (state, {payload: isForeground}) => {
      state.isForeground = isForeground;
    },
  },
});

export const {
  launchSucceeded,
  launchFailed,
  connectivityChanged,
  foregroundChanged,
} = appSlice.actions;
export default appSlice.reducer;
