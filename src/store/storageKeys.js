// Keys of the keyValueStorage service.
export const CACHED_BALANCE_KEY = 'cachedBalanceSeconds';
export const ACCOUNT_DELETION_KEY = 'accountDeletionStatus';
