import * as Keychain from 'react-native-keychain';

const SERVICE = 'app.foxleaf.session';

export default {
  getSessionToken: async () => {
    const credentials = await Keychain.getGenericPassword({service: SERVICE});
    return credentials ? credentials.password : null;
  },
  saveSessionToken: sessionToken =>
    Keychain.setGenericPassword('session', sessionToken, {
      service: SERVICE,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteSessionToken: () => Keychain.resetGenericPassword({service: SERVICE}),
};
