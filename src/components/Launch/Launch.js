import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import Screen from 'common/Screen/Screen';
import Recovery from 'components/Recovery/Recovery';
import strings from 'localization/strings';
import {
  selectLaunchErrorCode,
  selectLaunchStatus,
} from 'store/app/appSelectors';
import {launchApp} from 'store/app/appThunks';
import {selectBalanceSeconds} from 'store/ledger/ledgerSelectors';

const LaunchFailure = () => {
  const dispatch = useDispatch();
  const errorCode = useSelector(selectLaunchErrorCode);
  const balanceSeconds = useSelector(selectBalanceSeconds);
  const balance = strings.time.formatCountdown(balanceSeconds);

  return (
    <Recovery
      title={strings.app.launchFailedTitle}
      message={
        errorCode === 'databaseTooNew'
          ? strings.errors.databaseTooNew
          : strings.app.launchFailedMessage
      }
      note={balanceSeconds > 0 ? strings.app.formatLastBalance(balance) : null}
      onRetry={() => dispatch(launchApp())}
    />
  );
};

/** Opens the database and syncs enforcement before rendering `children`. */
const Launch = ({children}) => {
  const dispatch = useDispatch();
  const launchStatus = useSelector(selectLaunchStatus);

  useEffect(() => {
    dispatch(launchApp());
  }, [dispatch]);

  if (launchStatus === 'loading') {
    return <Screen testID="launch" />;
  }
  return launchStatus === 'failed' ? <LaunchFailure /> : children;
};

export default Launch;
