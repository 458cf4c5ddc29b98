import {getRemainingOverrideCount} from 'domain/override';
import {getSecondsUntil, OVERRIDE_QUOTA} from 'domain/restriction';
import {selectRestrictionEndTime} from 'store/restrictions/restrictionsSelectors';

export const selectRemainingOverrideCount = state =>
  getRemainingOverrideCount(state.restrictions.overrideQuota, state.clock);

export const selectOverrideResetTime = state =>
  selectRestrictionEndTime(state, OVERRIDE_QUOTA);

export const selectOverrideRemainingSeconds = state =>
  getSecondsUntil(state.enforcement.overrideEndsAt, state.clock);
