import openAccountSocket from './openAccountSocket';

jest.useFakeTimers();

const openTestSocket = () => {
  const sockets = [];
  const listeners = {onAccountUpdated: jest.fn(), onSessionRejected: jest.fn()};
  const createSocket = () => {
    const socket = {
      send: jest.fn(),
      close: () => socket.onclose?.({code: 1000}),
    };
    sockets.push(socket);
    return socket;
  };
  const closeSocket = openAccountSocket({
    createSocket,
    sessionToken: 'token',
    ...listeners,
  });
  return {sockets, listeners, closeSocket};
};

test('authenticates with its first message', () => {
  const {sockets} = openTestSocket();

  sockets[0].onopen();

  expect(sockets[0].send).toHaveBeenCalledWith('{"sessionToken":"token"}');
});

test.each([
  ['accountUpdated', 'onAccountUpdated'],
  ['accountDeleted', 'onSessionRejected'],
])('passes the event %s to %s', (type, listenerName) => {
  const {sockets, listeners} = openTestSocket();

  sockets[0].onmessage({data: JSON.stringify({type})});

  expect(listeners[listenerName]).toHaveBeenCalledTimes(1);
});

test('doubles the delay between failed connections', () => {
  const {sockets} = openTestSocket();
  sockets[0].onclose({code: 1006});
  jest.advanceTimersByTime(1000);

  sockets[1].onclose({code: 1006});
  jest.advanceTimersByTime(1999);
  const socketCountBeforeDelay = sockets.length;
  jest.advanceTimersByTime(1);

  expect([socketCountBeforeDelay, sockets.length]).toEqual([2, 3]);
});

test('reports a rejected session instead of reconnecting', () => {
  const {sockets, listeners} = openTestSocket();

  sockets[0].onclose({code: 4401});
  jest.runAllTimers();

  expect(listeners.onSessionRejected).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test('does not reconnect after it is closed', () => {
  const {sockets, closeSocket} = openTestSocket();

  closeSocket();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
