// Steps through Home, Scan and Question. `app` is the result of renderApp.
import {MILESTONE_DURATION_MS} from 'components/Home/Celebration/useCelebration';
import {FEEDBACK_DURATION_MS} from 'components/Question/useQuiz';
import {COOLDOWN_SECONDS} from 'domain/scan';
import readOpenChoices from '../../dev/fixtures/readOpenChoices';

export const openScan = app => app.pressButton(/^Scan (Page|next page)$/);

export const takePhoto = app => app.pressButton('Take photo');

/** Starts on Home, and ends on Question or on a rejection. */
export const scanSamplePage = async (app, pageIndex = 0) => {
  app.phone.camera.showSamplePage(pageIndex);
  await openScan(app);
  await takePhoto(app);
};

const chooseAnswer = async (app, choice) => {
  await app.pressButton(choice);
  await app.flushUpdates(FEEDBACK_DURATION_MS);
};

export const answerCorrectly = app =>
  chooseAnswer(app, readOpenChoices(app.phone).correctChoice);

export const answerIncorrectly = app =>
  chooseAnswer(app, readOpenChoices(app.phone).incorrectChoice);

/** Starts and ends on Home, after the earning animation and the cooldown. */
export const earnSamplePage = async (app, pageIndex = 0) => {
  await scanSamplePage(app, pageIndex);
  await answerCorrectly(app);
  await app.flushUpdates(MILESTONE_DURATION_MS);
  await app.changePhone(() => app.phone.advanceTime(COOLDOWN_SECONDS));
};
