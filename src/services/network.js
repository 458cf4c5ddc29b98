import NetInfo from '@react-native-community/netinfo';

// The default reachability check sends requests to a third party.
NetInfo.configure({reachabilityShouldRun: () => false});

export default {
  /** Calls `listener(isOnline)` with the current state and on each change. */
  subscribe: listener =>
    NetInfo.addEventListener(({isConnected}) =>
      listener(isConnected !== false),
    ),
};
