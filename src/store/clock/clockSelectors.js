import {getLocalDay} from 'domain/day';
import {getEstimatedTime} from 'domain/trustedClock';

export const selectClock = state => state.clock;

export const selectIsTimeVerified = state => state.clock.isVerified;

/** Changes every second while the app is in front. */
export const selectCurrentTime = state => getEstimatedTime(state.clock);

export const selectToday = state => getLocalDay(selectCurrentTime(state));
