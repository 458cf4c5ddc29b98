export const createSecureStorage = ({createStore}) => {
  const {getState, setState} = createStore('keychain', {sessionToken: null});
  return {
    getSessionToken: async () => getState().sessionToken,
    saveSessionToken: async sessionToken => setState({sessionToken}),
    deleteSessionToken: async () => setState({sessionToken: null}),
  };
};

export const createKeyValueStorage = ({createStore}) => {
  const {getState, setState} = createStore('keyValueStorage', {items: {}});
  const setItem = async (key, value) =>
    setState({items: {...getState().items, [key]: value}});
  return {
    getItem: async key => getState().items[key] ?? null,
    setItem,
    removeItem: key => setItem(key, null),
    clear: async () => setState({items: {}}),
  };
};
