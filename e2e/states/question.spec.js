const {dropLongTimeouts} = require('../support/dropLongTimeouts');
const {
  answerCorrectly,
  answerIncorrectly,
  scanSamplePage,
} = require('../support/readingSteps');
const {expect, test} = require('../support/test');

/** Replaces the stored second question, and reaches it with a wrong answer. */
const showSecondQuestion = async ({app, page}, {kind, sentence, choices}) => {
  await app.runOnPhone(
    (phone, parameters) =>
      phone.database.queryRows(
        'UPDATE quiz_attempts SET kind = ?, sentence = ?, choices_json = ? WHERE attempt_number = 2',
        parameters,
      ),
    [kind, sentence, JSON.stringify(choices)],
  );
  await answerIncorrectly({app});
  await expect(page.getByText('one more try')).toBeVisible();
};

test.beforeEach(async ({app, page}) => {
  await app.launchApp({dailyPageCounts: [60, 6]});
  await scanSamplePage({app, page});
});

test('cloze, then correct', async ({app, page}) => {
  await app.captureState('question-cloze');

  await dropLongTimeouts(page, 500);
  await answerCorrectly({app});
  await expect(page.getByRole('status')).toContainText('+2 min');
  await app.captureState('question-correct');
});

test('incorrect', async ({app, page}) => {
  await dropLongTimeouts(page, 500);

  await answerIncorrectly({app});

  await expect(page.getByRole('button', {disabled: true})).toHaveCount(4);
  await app.captureState('question-incorrect');
});

test('already answered', async ({app, page}) => {
  const {correctChoice} = await app.readOpenChoices();
  await app.runOnPhone(phone =>
    phone.database.queryRows("UPDATE page_scans SET status = 'failed'"),
  );

  await app.pressButton(correctChoice);

  await expect(page.getByText('Your answer is already saved')).toBeVisible();
  await app.captureState('question-already-answered');
});

test('word recall, then failed', async ({app, page}) => {
  await showSecondQuestion(
    {app, page},
    {
      kind: 'wordRecall',
      sentence: null,
      choices: ['harbour', 'letter', 'violin', 'meadow'],
    },
  );
  await app.captureState('question-word-recall');

  await answerIncorrectly({app});
  await expect(page.getByText('Read it again and rescan.')).toBeVisible();
  await app.captureState('question-failed');
});

test('long text', async ({app, page}) => {
  await showSecondQuestion(
    {app, page},
    {
      kind: 'cloze',
      sentence:
        'The posts at the ford needed replacing, and then a gale brought down the gutter, and by the time the swallows returned she had answered all of the “_____,” planted beans behind the cottage and forgotten that she had ever meant to go home.',
      choices: ['correspondence', 'misunderstandings', 'barge', 'lantern'],
    },
  );

  await app.captureState('question-long-text');
});

test('failed write', async ({app, page}) => {
  await dropLongTimeouts(page, 500);
  await app.runOnPhone(phone => phone.database.setState({isDiskFull: true}));

  await answerCorrectly({app});

  await expect(page.getByRole('status')).toContainText("Couldn't save that");
  await app.captureState('question-write-failed');
});
