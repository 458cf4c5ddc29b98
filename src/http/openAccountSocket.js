const INVALID_SESSION_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60000;

/** Keeps the account event socket connected, and returns the function that closes it. */
const openAccountSocket = ({
  createSocket,
  sessionToken,
  onAccountUpdated,
  onSessionRejected,
}) => {
  let socket;
  let timeoutId;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  const connectSocket = () => {
    socket = createSocket();
    socket.onopen = () => socket.send(JSON.stringify({sessionToken}));
    socket.onmessage = ({data}) => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      const {type} = JSON.parse(data);
      if (type === 'accountUpdated') {
        onAccountUpdated();
      } else if (type === 'accountDeleted') {
        onSessionRejected();
      }
    };
    socket.onclose = ({code}) => {
      if (code === INVALID_SESSION_CLOSE_CODE) {
        onSessionRejected();
        return;
      }
      timeoutId = setTimeout(connectSocket, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  };

  connectSocket();
  return () => {
    clearTimeout(timeoutId);
    socket.onclose = null;
    // On Android, close() does nothing while the socket is connecting.
    socket.onopen = () => socket.close();
    socket.close();
  };
};

export default openAccountSocket;
