import AppError from 'domain/AppError';
import createHttpClient from './createHttpClient';
import openAccountSocket from './openAccountSocket';

/** @typedef {import('./schema').components['schemas']} Schemas */

const parseTime = isoTime => {
  const time = Date.parse(isoTime);
  if (Number.isNaN(time)) {
    throw new AppError(
      'serverUnreachable',
      `Expected an ISO 8601 time in the response, got ${isoTime}`,
    );
  }
  return time;
};

/** @param {Schemas['AccountResponse']} account */
const toUser = account => ({
  id: account.id,
  authProvider: account.authProvider,
  displayName: account.displayName,
  createdAt: parseTime(account.createdAt),
  premium: account.premium,
  premiumExpiresAt:
    account.premiumExpiresAt && parseTime(account.premiumExpiresAt),
});

/** @param {Schemas['SignInResponse']} response */
const toSession = ({sessionToken, account}) => ({
  sessionToken,
  user: toUser(account),
});

const createAuthHeaders = sessionToken => ({
  Authorization: `Bearer ${sessionToken}`,
});

/** Creates the `api` service: every request that the app makes. */
const createApi = ({
  baseUrl,
  secureStorage,
  adapter,
  createSocket = url => new WebSocket(url),
}) => {
  const client = createHttpClient({baseUrl, adapter});
  const socketUrl = client
    .getUri({url: '/account/events'})
    .replace(/^http/, 'ws');
  const rejectionListeners = new Set();

  // A late rejection of an earlier session must not end the current one.
  const reportRejection = async sessionToken => {
    if (sessionToken === (await secureStorage.getSessionToken())) {
      rejectionListeners.forEach(listener => listener());
    }
  };

  const requestWithSession = async (method, url, data) => {
    const sessionToken = await secureStorage.getSessionToken();
    const headers = createAuthHeaders(sessionToken);
    try {
      return await client.request({method, url, data, headers});
    } catch (error) {
      if (error.code === 'invalidSession') {
        await reportRejection(sessionToken);
      }
      throw error;
    }
  };

  return {
    getServerTime: () =>
      client.get('/health').then(({serverTime}) => parseTime(serverTime)),

    signInWithProvider: (provider, credential) =>
      client.post(`/auth/${provider}`, credential).then(toSession),
    requestEmailCode: body => client.post('/auth/email/request', body),
    verifyEmailCode: body =>
      client.post('/auth/email/verify', body).then(toSession),
    revokeSession: sessionToken =>
      client.post('/auth/sign-out', undefined, {
        headers: createAuthHeaders(sessionToken),
      }),

    getAccount: () => requestWithSession('get', '/account').then(toUser),
    deleteAccount: () => requestWithSession('delete', '/account'),
    submitPurchase: body =>
      requestWithSession('post', '/account/purchases', body).then(toUser),

    searchBooks: body => client.post('/books/search', body),
    lookUpBook: body => client.post('/books/lookup', body),

    subscribeToSessionRejection: listener => {
      rejectionListeners.add(listener);
      return () => rejectionListeners.delete(listener);
    },
    subscribeToAccountUpdates: onAccountUpdated => {
      const connection = secureStorage.getSessionToken().then(sessionToken =>
        openAccountSocket({
          createSocket: () => createSocket(socketUrl),
          sessionToken,
          onAccountUpdated,
          onSessionRejected: () => reportRejection(sessionToken),
        }),
      );
      return () => {
        connection.then(closeSocket => closeSocket());
      };
    },
  };
};

export default createApi;
