import {millisecondsInDay} from 'date-fns/constants';
import AppError from './AppError';
import {getRemainingSeconds, getUsedCount} from './restriction';

export const COOLDOWN_SECONDS = 20;
export const MAX_PAGES_PER_DAY = 100;
export const DUPLICATE_WINDOW_MS = 30 * millisecondsInDay;

export const isPageLimitReached = (pageQuota, clock) =>
  getUsedCount(pageQuota, clock) >= MAX_PAGES_PER_DAY;

export const assertScanAllowed = ({cooldown, pageQuota}, clock) => {
  if (isPageLimitReached(pageQuota, clock)) {
    throw new AppError(
      'pageLimitReached',
      `All ${MAX_PAGES_PER_DAY} pages of the day are credited`,
    );
  }
  const remainingSeconds = getRemainingSeconds(cooldown, clock);
  if (remainingSeconds > 0) {
    throw new AppError(
      'cooldownActive',
      `The cooldown has remainingSeconds ${remainingSeconds}`,
    );
  }
};
