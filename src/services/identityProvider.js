import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {Platform} from 'react-native';
import Config from 'react-native-config';
import {v4 as createUuid} from 'uuid';
import AppError from 'domain/AppError';

const joinNames = (...names) => names.filter(Boolean).join(' ') || null;

const requestAppleCredentialOnIos = async () => {
  const response = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.FULL_NAME],
  });
  return {
    identityToken: response.identityToken,
    nonce: response.nonce,
    authorizationCode: response.authorizationCode,
    displayName: joinNames(
      response.fullName?.givenName,
      response.fullName?.familyName,
    ),
  };
};

const requestAppleCredentialOnAndroid = async () => {
  appleAuthAndroid.configure({
    clientId: Config.APPLE_SERVICES_ID,
    redirectUri: Config.APPLE_REDIRECT_URI,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.NAME,
    nonce: createUuid(),
    state: createUuid(),
  });
  const response = await appleAuthAndroid.signIn();
  return {
    identityToken: response.id_token,
    nonce: response.nonce,
    authorizationCode: response.code,
    displayName: joinNames(
      response.user?.name?.firstName,
      response.user?.name?.lastName,
    ),
  };
};

const requestGoogleCredential = async () => {
  GoogleSignin.configure({
    webClientId: Config.GOOGLE_WEB_CLIENT_ID,
    iosClientId: Config.GOOGLE_IOS_CLIENT_ID,
  });
  await GoogleSignin.hasPlayServices();
  // Android otherwise reuses the previous account without showing the chooser.
  await GoogleSignin.signOut();
  const {type, data} = await GoogleSignin.signIn();
  return type === 'success' ? {identityToken: data.idToken} : null;
};

const CREDENTIAL_REQUESTS = {
  apple: Platform.select({
    ios: requestAppleCredentialOnIos,
    android: requestAppleCredentialOnAndroid,
  }),
  google: requestGoogleCredential,
};

const isAppleCancellation = Platform.select({
  ios: error => error.code === appleAuth.Error.CANCELED,
  android: error => error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED,
});

export default {
  /** Resolves with the body of the sign-in request, or null if the user cancels. */
  requestCredential: async provider => {
    try {
      return await CREDENTIAL_REQUESTS[provider]();
    } catch (error) {
      if (isAppleCancellation(error)) {
        return null;
      }
      throw new AppError(
        'providerFailed',
        `provider ${provider} failed: ${error.message}`,
      );
    }
  },
};
