import createTestApp from '../../__tests__/support/createTestApp';

const createApiWithListener = async () => {
  const {phone} = await createTestApp();
  const rejectionListener = jest.fn();
  phone.services.api.subscribeToSessionRejection(rejectionListener);
  return {api: phone.services.api, phone, rejectionListener};
};

test('reports a 401 on the stored session', async () => {
  const {api, phone, rejectionListener} = await createApiWithListener();
  phone.server.revokeSessions();

  await expect(api.getAccount()).rejects.toHaveProperty(
    'code',
    'invalidSession',
  );

  expect(rejectionListener).toHaveBeenCalledTimes(1);
});

test.each([
  [
    'a 503',
    ({server}) => server.failRoute('get /account', 503, 'service_unavailable'),
  ],
  ["a proxy's 401", ({server}) => server.failRoute('get /account', 401)],
  ['a timeout', ({network}) => network.setState({isServerReachable: false})],
])('keeps the session after %s', async (name, injectFault) => {
  const {api, phone, rejectionListener} = await createApiWithListener();
  injectFault(phone);

  await expect(api.getAccount()).rejects.toHaveProperty(
    'code',
    'serverUnreachable',
  );

  expect(rejectionListener).not.toHaveBeenCalled();
});

test('ignores a 401 for a session that has since been replaced', async () => {
  const {api, phone, rejectionListener} = await createApiWithListener();
  phone.server.revokeSessions();

  const request = api.getAccount();
  await phone.services.secureStorage.saveSessionToken('new-token');

  await expect(request).rejects.toHaveProperty('code', 'invalidSession');
  expect(rejectionListener).not.toHaveBeenCalled();
});

test('sends no session with a book search', async () => {
  const {api, phone} = await createApiWithListener();
  phone.server.failRoute('post /books/search', 503, 'service_unavailable');

  await expect(api.searchBooks({query: 'Emma'})).rejects.toThrow();

  expect(phone.server.requests.at(-1)).toEqual({
    route: 'post /books/search',
    body: {query: 'Emma'},
    sessionToken: undefined,
  });
});
