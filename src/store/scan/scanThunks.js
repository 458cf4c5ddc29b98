import {deleteExpiredFingerprints} from 'database/scanRepository';
import AppError from 'domain/AppError';
import {analyzePage} from 'domain/page';
import {runWithClock} from 'store/clock/clockOperations';
import {selectCompanionStage} from 'store/companion/companionSelectors';
import {syncEnforcement} from 'store/enforcement/enforcementThunks';
import {selectTodayStats} from 'store/progress/progressSelectors';
import {commitChange} from 'store/snapshot';
import {openScan, recordAnswer} from './scanOperations';
import {pageCredited} from './scanSlice';

/** Resolves with the recognition result, and deletes the photo in every case. */
export const recognizePhoto =
  photoUri =>
  async (dispatch, getState, {camera, textRecognizer}) => {
    try {
      return await textRecognizer.recognizeText(photoUri);
    } catch (error) {
      throw new AppError(
        'recognitionFailed',
        `recognizeText failed: ${error.message}`,
      );
    } finally {
      await camera.deletePhoto(photoUri);
    }
  };

/**
 * Resolves with the stored question. Rejects with the code recognitionFailed,
 * tooLittleText, tooMuchText, tooLittleProse, duplicatePage, cooldownActive or
 * pageLimitReached.
 */
export const scanPage =
  ({photoUri, bookId}) =>
  async dispatch => {
    const page = analyzePage(await dispatch(recognizePhoto(photoUri)));
    if (page.rejection) {
      throw new AppError(
        page.rejection,
        `analyzePage rejected the page with ${page.rejection}`,
      );
    }
    return dispatch(
      commitChange((transaction, clock) =>
        openScan(transaction, clock, {page, bookId}),
      ),
    );
  };

/** Resolves with the result of recordAnswer, after the policy is applied. */
export const answerQuestion =
  (question, chosenIndex) => async (dispatch, getState) => {
    const previousStage = selectCompanionStage(getState());
    const result = await dispatch(
      syncEnforcement((transaction, clock) =>
        recordAnswer(transaction, clock, {question, chosenIndex}),
      ),
    );
    if (result.outcome === 'credited') {
      const {pageCount, goalPages} = selectTodayStats(getState());
      dispatch(
        pageCredited({
          scanId: question.scanId,
          earnedSeconds: result.earnedSeconds,
          hasReachedGoal: pageCount === goalPages,
          hasReachedStage: selectCompanionStage(getState()) > previousStage,
        }),
      );
    }
    return result;
  };

export const pruneFingerprints = () => (dispatch, getState, services) =>
  runWithClock(services, deleteExpiredFingerprints);
