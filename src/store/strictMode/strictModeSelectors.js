import {STRICT_MODE} from 'domain/restriction';
import {
  selectRestrictionEndTime,
  selectRestrictionRemainingSeconds,
} from 'store/restrictions/restrictionsSelectors';

export const selectStrictRemainingSeconds = state =>
  selectRestrictionRemainingSeconds(state, STRICT_MODE);

export const selectIsStrictModeActive = state =>
  selectStrictRemainingSeconds(state) > 0;

export const selectStrictEndTime = state =>
  selectRestrictionEndTime(state, STRICT_MODE);
