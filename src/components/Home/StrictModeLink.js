import {secondsInDay} from 'date-fns/constants';
import {useSelector} from 'react-redux';
import strings from 'localization/strings';
import {ROUTE_STRICT_MODE} from 'navigation/routes';
import {selectIsTimeVerified} from 'store/clock/clockSelectors';
import {
  selectStrictEndTime,
  selectStrictRemainingSeconds,
} from 'store/strictMode/strictModeSelectors';
import FooterLink from './FooterLink';

// Further ahead, a weekday alone could be mistaken for one in this week.
const MAX_WEEKDAY_SECONDS = 6 * secondsInDay;

const StrictModeLink = () => {
  const endTime = useSelector(selectStrictEndTime);
  const remainingSeconds = useSelector(selectStrictRemainingSeconds);
  const isTimeVerified = useSelector(selectIsTimeVerified);
  const formatEndTime =
    remainingSeconds > MAX_WEEKDAY_SECONDS
      ? strings.time.formatDateTime
      : strings.time.formatWeekdayTime;

  return (
    <FooterLink
      route={ROUTE_STRICT_MODE}
      icon="shield-lock"
      iconColor="positive"
      label={strings.home.formatStrictUntil(formatEndTime(endTime))}
      caption={strings.home.formatStrictTimeLeft(remainingSeconds)}
      needsTimeConfirmation={!isTimeVerified}
    />
  );
};

export default StrictModeLink;
