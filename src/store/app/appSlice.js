import {createSlice} from '@reduxjs/toolkit';

const appSlice = createSlice({
  name: 'app',
  initialState: {
    // 'loading' | 'ready' | 'failed'
    launchStatus: 'loading',
    launchErrorCode: null,
    isOnline: true,
    isForeground: true,
    isLaunchUrlRead: false,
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
    launchUrlRead: state => {
      state.isLaunchUrlRead = true;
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
  launchUrlRead,
  connectivityChanged,
  foregroundChanged,
} = appSlice.actions;
export default appSlice.reducer;
