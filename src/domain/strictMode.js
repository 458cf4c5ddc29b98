import {millisecondsInDay, secondsInDay} from 'date-fns/constants';
import AppError from './AppError';
import {extendRestriction, getRemainingSeconds} from './restriction';

export const STRICT_DAY_COUNTS = [1, 7, 30];
const FREE_DAY_COUNT = 1;

/** A free user adds one day, and only during the last one, so days cannot be stacked. */
export const requiresPremium = (dayCount, remainingSeconds) =>
  dayCount > FREE_DAY_COUNT || remainingSeconds > FREE_DAY_COUNT * secondsInDay;

/** Starts Strict Mode or adds `dayCount` days of 24 hours to it. */
export const addStrictDays = ({strictMode, dayCount, isPremium, clock}) => {
  if (!STRICT_DAY_COUNTS.includes(dayCount)) {
    throw new RangeError(
      `dayCount must be one of ${STRICT_DAY_COUNTS.join(', ')}, got ${dayCount}`,
    );
  }
  const remainingSeconds = getRemainingSeconds(strictMode, clock);
  if (!isPremium && requiresPremium(dayCount, remainingSeconds)) {
    throw new AppError(
      'premiumRequired',
      `dayCount ${dayCount} with remainingSeconds ${remainingSeconds} requires premium`,
    );
  }
  return extendRestriction(strictMode, dayCount * millisecondsInDay, clock);
};
