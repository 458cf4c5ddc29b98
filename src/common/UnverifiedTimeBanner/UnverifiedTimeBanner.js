import {useSelector} from 'react-redux';
import Banner from 'common/Banner/Banner';
import strings from 'localization/strings';
import {selectIsTimeVerified} from 'store/clock/clockSelectors';

/** Asks for a connection while the clock is unverified. `message` says what is delayed. */
const UnverifiedTimeBanner = ({message}) =>
  useSelector(selectIsTimeVerified) ? null : (
    <Banner
      tone="warning"
      icon="clock-alert-outline"
      title={strings.time.confirmTime}
      message={message}
    />
  );

export default UnverifiedTimeBanner;
