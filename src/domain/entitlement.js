import {getEstimatedTime} from './trustedClock';

export const FREE_CHART_DAY_COUNT = 7;
export const PREMIUM_CHART_DAY_COUNT = 30;

/** Uses the later of the clock's two times, so setting the date back extends nothing. */
export const hasPremium = (user, clock) => {
  if (!user?.premium) {
    return false;
  }
  const now = Math.max(clock.provenTimeMs, getEstimatedTime(clock));
  return user.premiumExpiresAt === null || user.premiumExpiresAt > now;
};
