import useAsyncAction from 'hooks/useAsyncAction';
import useServices from 'hooks/useServices';

/** Returns a function that opens a URL outside the app, with a toast on failure. */
const useOpenUrl = () => {
  const {linking} = useServices();
  const [openUrl] = useAsyncAction(url => linking.openUrl(url));
  return openUrl;
};

export default useOpenUrl;
