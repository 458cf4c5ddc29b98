import {useCallback, useEffect, useState} from 'react';
import useServices from 'hooks/useServices';

/** `apps` is null while loading and after a failure. */
const useInstalledApps = () => {
  const {screenTime} = useServices();
  const [apps, setApps] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  const loadApps = useCallback(() => {
    setHasFailed(false);
    screenTime.listInstalledApps().then(setApps, () => setHasFailed(true));
  }, [screenTime]);

  useEffect(loadApps, [loadApps]);

  return {apps, hasFailed, loadApps};
};

export default useInstalledApps;
