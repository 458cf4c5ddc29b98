import AppError from './AppError';
import {getUsedCount, isRestrictionActive} from './restriction';
import {matchesPhrase} from './text';

export const OVERRIDE_SECONDS = 300;
export const MAX_OVERRIDES_PER_DAY = 3;
export const OVERRIDE_PHRASE = 'I need this';

export const matchesOverridePhrase = text =>
  matchesPhrase(text, OVERRIDE_PHRASE);

export const getRemainingOverrideCount = (overrideQuota, clock) =>
  MAX_OVERRIDES_PER_DAY - getUsedCount(overrideQuota, clock);

export const assertOverrideAllowed = ({
  phrase,
  restrictions,
  openOverride,
  clock,
}) => {
  if (isRestrictionActive(restrictions.strictMode, clock)) {
    throw new AppError('strictModeActive', 'Strict Mode forbids overrides');
  }
  if (openOverride) {
    throw new AppError(
      'overrideRunning',
      `Override ${openOverride.id} is ${openOverride.status}`,
    );
  }
  if (getRemainingOverrideCount(restrictions.overrideQuota, clock) === 0) {
    throw new AppError(
      'overrideLimitReached',
      `All ${MAX_OVERRIDES_PER_DAY} overrides of the day are used`,
    );
  }
  if (!matchesOverridePhrase(phrase)) {
    throw new AppError(
      'overridePhraseMismatch',
      `phrase must be "${OVERRIDE_PHRASE}", got "${phrase}"`,
    );
  }
};
