import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {
  HISTORY_PAGE_SIZE,
  loadHistoryPage,
} from 'store/progress/progressThunks';

/**
 * Pages through the credited scans, from the newest whenever the screen gains
 * focus. `status` is 'loading', 'partial', 'complete' or 'failed'.
 */
const useHistory = () => {
  const dispatch = useDispatch();
  const [scans, setScans] = useState([]);
  const [status, setStatus] = useState('loading');
  const latestRequestRef = useRef(null);

  const loadPage = useCallback(
    async cursor => {
      const request = {cursor};
      latestRequestRef.current = request;
      setStatus('loading');
      const page = await dispatch(loadHistoryPage(cursor)).catch(() => null);
      if (latestRequestRef.current !== request) {
        return;
      }
      if (page === null) {
        setStatus('failed');
        return;
      }
      setScans(loadedScans => (cursor ? [...loadedScans, ...page] : page));
      setStatus(page.length < HISTORY_PAGE_SIZE ? 'complete' : 'partial');
    },
    [dispatch],
  );

  useFocusEffect(
    useCallback(() => {
      loadPage();
    }, [loadPage]),
  );

  return {
    scans,
    status,
    loadNextPage: () => {
      if (status === 'partial') {
        loadPage(scans.at(-1));
      }
    },
    retryLoading: () => loadPage(latestRequestRef.current.cursor),
    removeScan: scanId =>
      setScans(loadedScans => loadedScans.filter(({id}) => id !== scanId)),
  };
};

export default useHistory;
