export const selectUser = state => state.auth.user;

export const selectIsSignedIn = state => selectUser(state) !== null;
