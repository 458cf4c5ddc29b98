import {updateGoalFromDay} from 'database/dailyStatsRepository';
import {getRestrictions} from 'database/restrictionRepository';
import {
  getSettings,
  updateDailyGoal,
  updateSelection,
} from 'database/settingsRepository';
import AppError from 'domain/AppError';
import {getLocalDay} from 'domain/day';
import {isRestrictionActive} from 'domain/restriction';
import {assertDailyGoalValid} from 'domain/streak';
import {getEstimatedTime} from 'domain/trustedClock';
import {syncEnforcement} from 'store/enforcement/enforcementThunks';
import {commitChange} from 'store/snapshot';

export const saveBlockedSet =
  selectionToken =>
  async (dispatch, getState, {screenTime}) => {
    const summary = await screenTime.describeSelection(selectionToken);
    if (Object.values(summary).every(count => count === 0)) {
      throw new AppError('selectionEmpty', 'selectionToken selects nothing');
    }
    await dispatch(
      syncEnforcement(async (transaction, clock) => {
        const {strictMode} = await getRestrictions(transaction);
        const {selectionToken: previousToken, isSelectionVoided} =
          await getSettings(transaction);
        if (
          isRestrictionActive(strictMode, clock) &&
          !isSelectionVoided &&
          !(await screenTime.containsSelection(selectionToken, previousToken))
        ) {
          throw new AppError(
            'selectionReduced',
            'selectionToken must contain previousToken during Strict Mode',
          );
        }
        await updateSelection(transaction, selectionToken, summary);
      }),
    );
  };

/** iOS only. Shows the system picker, and resolves with false if it is cancelled. */
export const pickBlockedSet =
  () =>
  async (dispatch, getState, {screenTime}) => {
    const {selectionToken, isSelectionVoided} = getState().settings;
    const newToken = await screenTime.presentPicker(
      isSelectionVoided ? null : selectionToken,
    );
    if (!newToken) {
      return false;
    }
    await dispatch(saveBlockedSet(newToken));
    return true;
  };

export const saveDailyGoal = dailyGoalPages =>
  commitChange(async (transaction, clock) => {
    assertDailyGoalValid(dailyGoalPages);
    const today = getLocalDay(getEstimatedTime(clock));
    await updateDailyGoal(transaction, dailyGoalPages);
    await updateGoalFromDay(transaction, today, dailyGoalPages);
  });
