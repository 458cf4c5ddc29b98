import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import useServices from 'hooks/useServices';
import {consumeLaunchUrl} from 'store/app/appThunks';
import {ROUTE_HOME, ROUTE_QUESTION, ROUTE_SCAN} from './routes';

const SCAN_URL = 'foxleaf://scan';

const openScan = navigation => {
  const isScanAvailable = navigation
    .getRootState()
    .routeNames.includes(ROUTE_SCAN);
  const isScanInProgress = [ROUTE_SCAN, ROUTE_QUESTION].includes(
    navigation.getCurrentRoute().name,
  );
  if (isScanAvailable && !isScanInProgress) {
    navigation.navigate(ROUTE_HOME, undefined, {pop: true});
    navigation.navigate(ROUTE_SCAN);
  }
};

/** Opens Scan for the link of the shield and its notifications, the app's only deep link. */
const useScanLink = (navigation, isNavigationReady) => {
  const dispatch = useDispatch();
  const {linking} = useServices();

  useEffect(() => {
    if (!isNavigationReady) {
      return undefined;
    }
    const handleUrl = url => {
      if (url === SCAN_URL) {
        openScan(navigation);
      }
    };
    dispatch(consumeLaunchUrl()).then(handleUrl);
    return linking.subscribe(handleUrl);
  }, [dispatch, isNavigationReady, linking, navigation]);
};

export default useScanLink;
