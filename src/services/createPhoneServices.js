import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import Config from 'react-native-config';
import createApi from 'http/createApi';
import appState from './appState';
import camera from './camera';
import createBilling from './createBilling';
import createBookLookup from './createBookLookup';
import database from './database';
import haptics from './haptics';
import identityProvider from './identityProvider';
import linking from './linking';
import network from './network';
import notifications from './notifications';
import screenTime from './screenTime';
import secureStorage from './secureStorage';
import NativeBilling from './specs/NativeBilling';
import systemClock from './systemClock';
import textRecognizer from './textRecognizer';

const createPhoneServices = () => {
  const api = createApi({baseUrl: Config.API_URL, secureStorage});
  const store = Platform.select({ios: 'appStore', android: 'playStore'});

  return {
    api,
    appState,
    billing: createBilling({nativeBilling: NativeBilling, api, store}),
    bookLookup: createBookLookup(api),
    camera,
    database,
    haptics,
    identityProvider,
    keyValueStorage: createAsyncStorage('foxleaf'),
    legalUrls: {terms: Config.TERMS_URL, privacy: Config.PRIVACY_URL},
    linking,
    network,
    notifications,
    screenTime,
    secureStorage,
    serverClock: {getServerTime: api.getServerTime},
    systemClock,
    textRecognizer,
  };
};

export default createPhoneServices;
