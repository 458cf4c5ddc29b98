import {COOLDOWN, PAGE_QUOTA} from 'domain/restriction';
import {isPageLimitReached} from 'domain/scan';
import {
  selectRestrictionEndTime,
  selectRestrictionRemainingSeconds,
} from 'store/restrictions/restrictionsSelectors';

export const selectLastCredit = state => state.scan.lastCredit;

export const selectCooldownRemainingSeconds = state =>
  selectRestrictionRemainingSeconds(state, COOLDOWN);

export const selectIsPageLimitReached = state =>
  isPageLimitReached(state.restrictions.pageQuota, state.clock);

export const selectPageLimitResetTime = state =>
  selectRestrictionEndTime(state, PAGE_QUOTA);
