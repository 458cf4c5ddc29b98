import {AxiosError} from 'axios';
import AppError from 'domain/AppError';
import {subscribeToValue} from './createStateStore';

/** `isServerReachable: false` is a connected phone whose requests time out. */
const createNetwork = ({createStore, waitForTimeout}) => {
  const store = createStore('network', {
    isOnline: true,
    isServerReachable: true,
  });
  const {getState} = store;

  const canReachServer = async () => {
    const {isOnline, isServerReachable} = getState();
    if (isOnline && !isServerReachable) {
      await waitForTimeout();
    }
    return isOnline && isServerReachable;
  };

  return {
    ...store,
    assertServerReachable: async () => {
      if (!(await canReachServer())) {
        throw new AppError('serverUnreachable', 'The server is unreachable');
      }
    },
    /** Wraps an axios adapter so that it follows the simulated connection. */
    wrapAdapter: adapter => async config => {
      if (!(await canReachServer())) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      return adapter(config);
    },
    service: {
      subscribe: listener => {
        listener(getState().isOnline);
        return subscribeToValue(store, state => state.isOnline, listener);
      },
    },
  };
};

export default createNetwork;
