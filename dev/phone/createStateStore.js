/**
 * Creates an observable state object. With `persistence` ({storage, key}), it is
 * kept in a localStorage-compatible `storage`.
 */
const createStateStore = (initialState, persistence) => {
  const storedJson = persistence?.storage.getItem(persistence.key);
  const listeners = new Set();
  let state = {...initialState, ...JSON.parse(storedJson ?? '{}')};

  return {
    getState: () => state,
    setState: changes => {
      state = {...state, ...changes};
      persistence?.storage.setItem(persistence.key, JSON.stringify(state));
      listeners.forEach(listener => listener());
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

/** Calls `listener` with the selected value whenever it changes. */
export const subscribeToValue = (store, selectValue, listener) => {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  });
};

export default createStateStore;
