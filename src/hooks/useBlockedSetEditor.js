import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {ROUTE_APP_PICKER} from 'navigation/routes';
import {pickBlockedSet} from 'store/settings/settingsThunks';
import useAsyncAction from './useAsyncAction';
import useServices from './useServices';

/**
 * Returns `[editBlockedSet, isPending]`. It opens the system picker on iOS, and
 * AppPicker on Android. Either one saves the selection.
 */
const useBlockedSetEditor = onError => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {screenTime} = useServices();

  return useAsyncAction(
    () =>
      screenTime.platform === 'android'
        ? navigation.navigate(ROUTE_APP_PICKER)
        : dispatch(pickBlockedSet()),
    onError,
  );
};

export default useBlockedSetEditor;
