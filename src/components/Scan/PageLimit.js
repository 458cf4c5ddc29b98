import {useSelector} from 'react-redux';
import Fox from 'common/Fox/Fox';
import StateMessage from 'common/StateMessage/StateMessage';
import {TextCaption} from 'common/Text/Text';
import strings from 'localization/strings';
import {selectIsTimeVerified} from 'store/clock/clockSelectors';
import {selectCompanionStage} from 'store/companion/companionSelectors';
import {selectPageLimitResetTime} from 'store/scan/scanSelectors';

const PageLimit = ({onDone}) => {
  const stage = useSelector(selectCompanionStage);
  const resetTime = useSelector(selectPageLimitResetTime);
  const isTimeVerified = useSelector(selectIsTimeVerified);

  return (
    <StateMessage
      illustration={<Fox stage={stage} mood="happy" />}
      title={strings.errors.pageLimitReached}
      message={strings.scan.formatLimitMessage(
        strings.time.formatTime(resetTime),
      )}
      actionLabel={strings.common.done}
      onAction={onDone}>
      {isTimeVerified ? null : (
        <TextCaption color="warning" align="center">
          {strings.time.confirmTime}
        </TextCaption>
      )}
    </StateMessage>
  );
};

export default PageLimit;
