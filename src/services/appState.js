import {AppState} from 'react-native';

export default {
  /** Calls `listener(isForeground)` on each change. */
  subscribe: listener => {
    const subscription = AppState.addEventListener('change', status => {
      // iOS reports 'inactive' under a system dialog, with the app still visible.
      if (status !== 'inactive') {
        listener(status === 'active');
      }
    });
    return () => subscription.remove();
  },
};
