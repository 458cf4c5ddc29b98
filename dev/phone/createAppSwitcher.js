import createStateStore, {subscribeToValue} from './createStateStore';

export const FOXLEAF = 'app.foxleaf';
export const LAUNCHER = 'system.launcher';
export const SYSTEM_SETTINGS = 'system.settings';
export const BROWSER = 'system.browser';

/** Simulates which app is in front, and links into and out of Foxleaf. */
const createAppSwitcher = () => {
  const store = createStateStore({
    foregroundApp: FOXLEAF,
    // Foxleaf remounts when launchCount changes, and receives launchUrl.
    launchCount: 0,
    launchUrl: null,
    browserUrl: null,
  });
  const {getState, setState} = store;
  const linkListeners = new Set();

  return {
    ...store,
    openApp: packageName => setState({foregroundApp: packageName}),
    openDeepLink: url => {
      setState({foregroundApp: FOXLEAF});
      linkListeners.forEach(listener => listener(url));
    },
    restartFoxleaf: (launchUrl = null) =>
      setState({
        foregroundApp: FOXLEAF,
        launchCount: getState().launchCount + 1,
        launchUrl,
      }),
    appState: {
      subscribe: listener =>
        subscribeToValue(
          store,
          state => state.foregroundApp === FOXLEAF,
          listener,
        ),
    },
    linking: {
      getInitialUrl: async () => getState().launchUrl,
      subscribe: listener => {
        linkListeners.add(listener);
        return () => linkListeners.delete(listener);
      },
      openUrl: async browserUrl =>
        setState({foregroundApp: BROWSER, browserUrl}),
      openSettings: async () => setState({foregroundApp: SYSTEM_SETTINGS}),
    },
  };
};

export default createAppSwitcher;
