// Steps through Home, Scan and Question. Each takes the `app` and `page` fixtures.
const {expect} = require('./test');

const COOLDOWN_SECONDS = 20;
const RECOGNITION_TIMEOUT_MS = 120000;

/** Starts on Home, and photographs the sample that has `samplePageId`. */
const photographSample = async ({app}, samplePageId) => {
  await app.runOnPhone(
    (phone, id) => phone.camera.selectSamplePage(id),
    samplePageId,
  );
  await app.pressButton(/^Scan (Page|next page)$/);
  await app.pressButton('Take photo');
};

const waitForQuestion = ({page}) =>
  expect(page.getByText('One quick question')).toBeVisible({
    timeout: RECOGNITION_TIMEOUT_MS,
  });

/** Starts on Home, and ends on Question. */
const scanSamplePage = async (fixtures, samplePageId = 'the-letter') => {
  await photographSample(fixtures, samplePageId);
  await waitForQuestion(fixtures);
};

const answerCorrectly = async ({app}) =>
  app.pressButton((await app.readOpenChoices()).correctChoice);

const answerIncorrectly = async ({app}) =>
  app.pressButton((await app.readOpenChoices()).incorrectChoice);

/** Starts and ends on Home, after the cooldown. */
const earnSamplePage = async ({app, page}, samplePageId) => {
  await scanSamplePage({app, page}, samplePageId);
  await answerCorrectly({app});
  await expect(
    page.getByRole('button', {name: 'Scan next page'}),
  ).toBeVisible();
  await app.runOnPhone(
    (phone, seconds) => phone.advanceTime(seconds),
    COOLDOWN_SECONDS,
  );
};

module.exports = {
  answerCorrectly,
  answerIncorrectly,
  earnSamplePage,
  photographSample,
  scanSamplePage,
  waitForQuestion,
};
