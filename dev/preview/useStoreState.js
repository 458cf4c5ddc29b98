import {useSyncExternalStore} from 'react';

const useStoreState = store =>
  useSyncExternalStore(store.subscribe, store.getState);

export default useStoreState;
