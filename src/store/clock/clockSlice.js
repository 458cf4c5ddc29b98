import {createSlice} from '@reduxjs/toolkit';
import {advanceClock} from 'domain/trustedClock';
import {snapshotLoaded} from 'store/snapshot';

const clockSlice = createSlice({
  name: 'clock',
  initialState: null,
  reducers: {
    clockRead: (clock, {payload: reading}) => advanceClock(clock, reading),
  },
  extraReducers: builder =>
    builder.addCase(snapshotLoaded, (clock, {payload}) => payload.clock),
});

export const {clockRead} = clockSlice.actions;
export default clockSlice.reducer;
