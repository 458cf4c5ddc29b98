import {millisecondsInDay} from 'date-fns/constants';
import {useSelector} from 'react-redux';
import {requiresPremium} from 'domain/strictMode';
import {selectIsPremium} from 'store/billing/billingSelectors';
import {selectCurrentTime} from 'store/clock/clockSelectors';
import {
  selectStrictEndTime,
  selectStrictRemainingSeconds,
} from 'store/strictMode/strictModeSelectors';

/** Describes the result of starting or extending Strict Mode by `dayCount` days. */
const useDurationOption = dayCount => {
  const currentTime = useSelector(selectCurrentTime);
  const currentEndTime = useSelector(selectStrictEndTime);
  const remainingSeconds = useSelector(selectStrictRemainingSeconds);
  const isPremium = useSelector(selectIsPremium);

  return {
    dayCount,
    isExtension: currentEndTime !== null,
    endTime: (currentEndTime ?? currentTime) + dayCount * millisecondsInDay,
    needsUpgrade: !isPremium && requiresPremium(dayCount, remainingSeconds),
  };
};

export default useDurationOption;
