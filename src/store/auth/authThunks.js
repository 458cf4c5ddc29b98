import {deleteUser, replaceUser} from 'database/userRepository';
import {assertOnline} from 'store/app/appSelectors';
import {verifyClock} from 'store/clock/clockThunks';
import {commitChange} from 'store/snapshot';
import {ACCOUNT_DELETION_KEY} from 'store/storageKeys';

const startSession =
  ({sessionToken, user}) =>
  async (dispatch, getState, {secureStorage}) => {
    await secureStorage.saveSessionToken(sessionToken);
    await dispatch(verifyClock());
    await dispatch(commitChange(transaction => replaceUser(transaction, user)));
  };

/** Changes no shield, balance, quota or Strict Mode. */
export const clearSession =
  () =>
  async (dispatch, getState, {keyValueStorage, secureStorage}) => {
    // Without its session, a stored deletion request would target the next account.
    await keyValueStorage.removeItem(ACCOUNT_DELETION_KEY);
    await dispatch(commitChange(deleteUser));
    await secureStorage.deleteSessionToken();
  };

/** `provider` is 'apple' or 'google'. Resolves with false if the user cancels. */
export const signInWithProvider =
  provider =>
  async (dispatch, getState, {api, identityProvider}) => {
    assertOnline(getState());
    const credential = await identityProvider.requestCredential(provider);
    if (!credential) {
      return false;
    }
    await dispatch(
      startSession(await api.signInWithProvider(provider, credential)),
    );
    return true;
  };

/** Resolves with {resendAfterSeconds, expiresInSeconds}. */
export const requestEmailCode =
  email =>
  async (dispatch, getState, {api}) => {
    assertOnline(getState());
    return api.requestEmailCode({email});
  };

export const verifyEmailCode =
  (email, code) =>
  async (dispatch, getState, {api}) => {
    assertOnline(getState());
    await dispatch(startSession(await api.verifyEmailCode({email, code})));
  };

export const signOut =
  () =>
  (dispatch, getState, {api, secureStorage, sessionMutex}) =>
    sessionMutex.runExclusive(async () => {
      const sessionToken = await secureStorage.getSessionToken();
      await dispatch(clearSession());
      // Signing out works offline. The server's session then expires unused.
      api.revokeSession(sessionToken).catch(() => {});
    });
