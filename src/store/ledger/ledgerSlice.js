import {createSlice} from '@reduxjs/toolkit';
import {snapshotLoaded} from 'store/snapshot';

const ledgerSlice = createSlice({
  name: 'ledger',
  initialState: {balanceSeconds: 0},
  reducers: {
    cachedBalanceLoaded: (state, {payload: balanceSeconds}) => {
      state.balanceSeconds = balanceSeconds;
    },
  },
  extraReducers: builder =>
    builder.addCase(snapshotLoaded, (state, {payload}) => {
      state.balanceSeconds = payload.balance.balanceSeconds;
    }),
});

export const {cachedBalanceLoaded} = ledgerSlice.actions;
export default ledgerSlice.reducer;
