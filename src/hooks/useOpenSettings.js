import useAsyncAction from 'hooks/useAsyncAction';
import useServices from 'hooks/useServices';

/** Returns a function that opens the app's page in system Settings, with a toast on failure. */
const useOpenSettings = () => {
  const {linking} = useServices();
  const [openSettings] = useAsyncAction(() => linking.openSettings());
  return openSettings;
};

export default useOpenSettings;
