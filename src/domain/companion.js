import AppError from './AppError';
import {countCharacters, normalizeText} from './text';

export const STAGE_THRESHOLDS = [0, 10, 50, 150, 400, 1000];
export const MAX_COMPANION_NAME_LENGTH = 20;

export const getStage = totalPages =>
  STAGE_THRESHOLDS.findLastIndex(threshold => totalPages >= threshold);

/** `remainingPageCount` is 0, and `fraction` 1, only in the last stage. */
export const getStageProgress = totalPages => {
  const stage = getStage(totalPages);
  if (stage === STAGE_THRESHOLDS.length - 1) {
    return {remainingPageCount: 0, fraction: 1};
  }
  const [threshold, nextThreshold] = STAGE_THRESHOLDS.slice(stage);
  return {
    remainingPageCount: nextThreshold - totalPages,
    fraction: (totalPages - threshold) / (nextThreshold - threshold),
  };
};

export const parseCompanionName = name => {
  const length = countCharacters(name);
  if (length === 0 || length > MAX_COMPANION_NAME_LENGTH) {
    throw new AppError(
      length === 0 ? 'companionNameRequired' : 'companionNameTooLong',
      `name must have 1 to ${MAX_COMPANION_NAME_LENGTH} characters, got ${length}`,
    );
  }
  return normalizeText(name);
};
