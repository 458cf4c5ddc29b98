import {useSelector} from 'react-redux';
import Button from 'common/Button/Button';
import strings from 'localization/strings';
import {selectClock} from 'store/clock/clockSelectors';

/** Disabled until `resendAt`, a monotonic time, so the wait also runs in the background. */
const ResendButton = ({resendAt, ...props}) => {
  const remainingSeconds = useSelector(state =>
    Math.max(
      0,
      Math.ceil((resendAt - selectClock(state).monotonicTimeMs) / 1000),
    ),
  );
  const isWaiting = remainingSeconds > 0;
  const countdown = strings.time.formatCountdown(remainingSeconds);

  return (
    <Button
      {...props}
      variant="text"
      disabled={isWaiting}
      label={
        isWaiting
          ? strings.auth.formatResendCountdown(countdown)
          : strings.auth.resendCode
      }
    />
  );
};

export default ResendButton;
