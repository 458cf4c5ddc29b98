import {getRemainingSeconds, isRestrictionActive} from 'domain/restriction';
import {selectCurrentTime} from 'store/clock/clockSelectors';

export const selectRestrictionRemainingSeconds = (state, name) =>
  getRemainingSeconds(state.restrictions[name], state.clock);

/** Returns the time to show as the end of a restriction, or null if it is inactive. */
export const selectRestrictionEndTime = (state, name) => {
  const restriction = state.restrictions[name];
  if (!isRestrictionActive(restriction, state.clock)) {
    return null;
  }
  const remainingMs = restriction.expiresAt - state.clock.provenTimeMs;
  return selectCurrentTime(state) + remainingMs;
};
