import {useSelector} from 'react-redux';
import Banner from 'common/Banner/Banner';
import getErrorMessage from 'localization/getErrorMessage';
import strings from 'localization/strings';
import {selectIsOnline} from 'store/app/appSelectors';

const CONNECTION_ERROR_CODES = ['offline', 'serverUnreachable', 'invalidToken'];

const getMessage = error => {
  const retryAfterSeconds = error.details?.retryAfterSeconds;
  return retryAfterSeconds
    ? strings.auth.formatRateLimit(
        strings.time.formatTimeLeft(retryAfterSeconds),
      )
    : getErrorMessage(error);
};

/** A banner for a missing connection, or else for `error`, which may be null. */
const SignInProblem = ({error}) => {
  const isOnline = useSelector(selectIsOnline);

  if (!isOnline || CONNECTION_ERROR_CODES.includes(error?.code)) {
    return (
      <Banner
        tone="warning"
        icon="wifi-off"
        title={strings.auth.connectTitle}
        message={isOnline ? strings.auth.unreachable : strings.auth.offline}
      />
    );
  }
  return error ? <Banner tone="danger" message={getMessage(error)} /> : null;
};

export default SignInProblem;
