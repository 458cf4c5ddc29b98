import {createSlice} from '@reduxjs/toolkit';

const permissionsSlice = createSlice({
  name: 'permissions',
  initialState: {
    // 'notDetermined' | 'denied' | 'approved'
    camera: 'notDetermined',
    notifications: 'notDetermined',
    // {usageAccess, overlay, battery, manufacturer}; null on iOS.
    android: null,
  },
  reducers: {
    permissionsLoaded: (state, {payload}) => payload,
  },
});

export const {permissionsLoaded} = permissionsSlice.actions;
export default permissionsSlice.reducer;
