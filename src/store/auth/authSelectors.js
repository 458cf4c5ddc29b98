export const selectUser = state => state.auth.user;

export const selectIsSignedIn = state => selectUser(state) !== null;

/** Whether a stored deletion request is waiting for a retry. */
export const selectIsDeletionDeferred = state => state.auth.isDeletionDeferred;
