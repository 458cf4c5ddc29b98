import {fireEvent, screen} from '@testing-library/react-native';
import {ROUTE_HOME, ROUTE_SCAN} from 'navigation/routes';
import {lightColors} from 'theme/palette';
import getCurrentRoute from '../../../__tests__/support/getCurrentRoute';
import {
  answerCorrectly,
  answerIncorrectly,
  scanSamplePage,
} from '../../../__tests__/support/readingSteps';
import renderApp from '../../../__tests__/support/renderApp';
import readOpenChoices from '../../../dev/fixtures/readOpenChoices';
import {BLOCKED_APP} from '../../../dev/fixtures/seedApp';
import {FEEDBACK_DURATION_MS} from './useQuiz';

const SECOND_ATTEMPT = "Not quite. Here's one more try";

const getChoice = name => screen.getByRole('button', {name});

const renderQuestion = async () => {
  const app = await renderApp();
  await scanSamplePage(app);
  return {...app, ...readOpenChoices(app.phone)};
};

const pressTwice = async ({flushUpdates}, choice) => {
  fireEvent.press(getChoice(choice));
  fireEvent.press(getChoice(choice));
  await flushUpdates(FEEDBACK_DURATION_MS);
};

test('speaks the missing word as "blank"', async () => {
  await renderQuestion();

  expect(screen.getByText('Which word is missing?')).toBeVisible();
  expect(screen.getByLabelText(/\bblank\b/)).toBeVisible();
});

test('asks which word appeared when the question has no sentence', async () => {
  const app = await renderQuestion();
  app.phone.database.queryRows(
    "UPDATE quiz_attempts SET kind = 'wordRecall', sentence = NULL WHERE attempt_number = 2",
  );

  await answerIncorrectly(app);

  expect(screen.getByText('Which word appeared on this page?')).toBeVisible();
});

describe('a correct answer', () => {
  test('unlocks the apps before its feedback ends', async () => {
    const {phone, pressButton, correctChoice} = await renderQuestion();

    await pressButton(correctChoice);

    expect(screen.getByText('One quick question')).toBeVisible();
    expect(phone.enforcer.isAppShielded(BLOCKED_APP)).toBe(false);
  });

  test('turns green', async () => {
    const {pressButton, correctChoice} = await renderQuestion();

    await pressButton(correctChoice);

    expect(getChoice(correctChoice)).toHaveStyle({
      borderColor: lightColors.positive,
    });
  });

  test('shows the earned minutes in a toast', async () => {
    const {pressButton, correctChoice} = await renderQuestion();

    await pressButton(correctChoice);

    expect(screen.getByRole('status', {name: '+2 min'})).toBeOnTheScreen();
  });

  test('plays the success haptic', async () => {
    const app = await renderQuestion();
    const playSuccess = jest.spyOn(app.phone.services.haptics, 'playSuccess');

    await answerCorrectly(app);

    expect(playSuccess).toHaveBeenCalledTimes(1);
  });

  test('credits once after a double tap', async () => {
    const app = await renderQuestion();

    await pressTwice(app, app.correctChoice);

    expect(app.phone.enforcer.getAvailableSeconds()).toBe(120);
  });

  test('returns to Home after a double tap', async () => {
    const app = await renderQuestion();

    await pressTwice(app, app.correctChoice);

    expect(getCurrentRoute().name).toBe(ROUTE_HOME);
  });

  test('credits the second attempt', async () => {
    const app = await renderQuestion();
    await answerIncorrectly(app);

    await answerCorrectly(app);

    expect(app.phone.enforcer.getAvailableSeconds()).toBe(120);
  });
});

describe('an incorrect answer', () => {
  test('marks the chosen word without revealing the correct one', async () => {
    const {pressButton, correctChoice, incorrectChoice} =
      await renderQuestion();

    await pressButton(incorrectChoice);

    expect(getChoice(incorrectChoice)).toHaveStyle({
      borderColor: lightColors.danger,
    });
    expect(getChoice(correctChoice)).toHaveStyle({
      borderColor: lightColors.border,
    });
    expect(screen.getByLabelText(/\bblank\b/)).toBeVisible();
  });

  test('disables the other choices during its feedback', async () => {
    const {pressButton, correctChoice, incorrectChoice} =
      await renderQuestion();

    await pressButton(incorrectChoice);

    expect(getChoice(correctChoice)).toBeDisabled();
  });

  test('uses one attempt for a double tap', async () => {
    const app = await renderQuestion();

    await pressTwice(app, app.incorrectChoice);

    expect(screen.getByText(SECOND_ATTEMPT)).toBeVisible();
  });

  test('still counts after closing Question and rescanning', async () => {
    const app = await renderQuestion();
    await answerIncorrectly(app);

    await app.pressButton('Close');
    await scanSamplePage(app);

    expect(screen.getByText(SECOND_ATTEMPT)).toBeVisible();
  });

  test('leads back to the camera after the second attempt', async () => {
    const app = await renderQuestion();
    await answerIncorrectly(app);
    await answerIncorrectly(app);

    await app.pressButton('Scan again');

    expect(getCurrentRoute().name).toBe(ROUTE_SCAN);
  });
});

describe('a failed write', () => {
  const renderAfterFailedWrite = async () => {
    const app = await renderQuestion();
    app.phone.database.setState({isDiskFull: true});
    await app.pressButton(app.correctChoice);
    return app;
  };

  test('shows an error and credits nothing', async () => {
    const {phone} = await renderAfterFailedWrite();

    expect(screen.getByRole('status')).toHaveTextContent(/Couldn't save that/);
    expect(phone.enforcer.getAvailableSeconds()).toBe(0);
  });

  test('lets the user answer again', async () => {
    const app = await renderAfterFailedWrite();
    app.phone.database.setState({isDiskFull: false});

    await answerCorrectly(app);

    expect(app.phone.enforcer.getAvailableSeconds()).toBe(120);
  });
});

test('reports an attempt that is already stored as answered', async () => {
  const app = await renderQuestion();
  app.phone.database.queryRows("UPDATE page_scans SET status = 'failed'");

  await app.pressButton(app.correctChoice);

  expect(screen.getByText('Your answer is already saved')).toBeVisible();
});
