export const selectBalanceSeconds = state => state.ledger.balanceSeconds;
