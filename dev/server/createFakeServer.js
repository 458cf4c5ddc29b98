import {AxiosError} from 'axios';
import {v4 as createUuid} from 'uuid';

export const EMAIL_CODE = '246810';
const INVALID_SESSION_CLOSE_CODE = 4401;

const createError = (status, code, details) => ({
  status,
  data: {code, message: code, ...details},
});

/** An in-process server for Jest. The preview and Playwright use server/dev. */
const createFakeServer = () => {
  const requests = [];
  const accountsBySubject = new Map();
  const accountsBySessionToken = new Map();
  const forcedErrorsByRoute = new Map();
  const sockets = new Set();

  const signIn = (authProvider, subject) => {
    const account = accountsBySubject.get(subject) ?? {
      id: createUuid(),
      authProvider,
      displayName: null,
      createdAt: '2027-01-01T00:00:00Z',
      premium: false,
      premiumExpiresAt: null,
    };
    const sessionToken = createUuid();
    accountsBySubject.set(subject, account);
    accountsBySessionToken.set(sessionToken, account);
    return {status: 200, data: {sessionToken, account}};
  };

  const requireSession = handleRoute => (body, sessionToken) =>
    accountsBySessionToken.has(sessionToken)
      ? handleRoute(sessionToken)
      : createError(401, 'invalid_session');

  const routes = {
    'post /auth/apple': body => signIn('apple', `apple:${body.identityToken}`),
    'post /auth/google': body =>
      signIn('google', `google:${body.identityToken}`),
    'post /auth/email/request': ({email}) =>
      email.includes('@')
        ? {status: 202, data: {resendAfterSeconds: 60, expiresInSeconds: 600}}
        : createError(422, 'invalid_email'),
    'post /auth/email/verify': ({email, code}) =>
      code === EMAIL_CODE
        ? signIn('email', email)
        : createError(400, 'invalid_code'),
    'post /auth/sign-out': requireSession(sessionToken => {
      accountsBySessionToken.delete(sessionToken);
      return {status: 204};
    }),
    'get /account': requireSession(sessionToken => ({
      status: 200,
      data: accountsBySessionToken.get(sessionToken),
    })),
    'delete /account': requireSession(() => {
      accountsBySubject.clear();
      accountsBySessionToken.clear();
      return {status: 204};
    }),
  };

  const handleRequest = async config => {
    const route = `${config.method} ${config.url}`;
    const body = config.data && JSON.parse(config.data);
    const sessionToken = config.headers.Authorization?.replace('Bearer ', '');
    requests.push({route, body, sessionToken});
    const response =
      forcedErrorsByRoute.get(route) ?? routes[route](body, sessionToken);
    if (response.status >= 400) {
      throw new AxiosError(
        `Status ${response.status}`,
        null,
        config,
        null,
        response,
      );
    }
    return response;
  };

  const createSocket = () => {
    const socket = {
      send: data => requests.push({route: 'socket', body: JSON.parse(data)}),
      close: () => sockets.delete(socket),
    };
    sockets.add(socket);
    Promise.resolve().then(() => socket.onopen());
    return socket;
  };

  return {
    baseUrl: 'http://127.0.0.1',
    adapter: handleRequest,
    createSocket,
    requests,
    /** Makes `route`, such as 'delete /account', fail until restoreRoute. */
    failRoute: (route, status, code, details) =>
      forcedErrorsByRoute.set(route, createError(status, code, details)),
    restoreRoute: route => forcedErrorsByRoute.delete(route),
    pushEvent: event =>
      sockets.forEach(socket =>
        socket.onmessage({data: JSON.stringify(event)}),
      ),
    revokeSessions: () => {
      accountsBySessionToken.clear();
      sockets.forEach(socket =>
        socket.onclose({code: INVALID_SESSION_CLOSE_CODE}),
      );
    },
  };
};

export default createFakeServer;
