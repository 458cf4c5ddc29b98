import {screen} from '@testing-library/react-native';
import {ROUTE_ADD_BOOK, ROUTE_HOME, ROUTE_QUESTION} from 'navigation/routes';
import {addBookManually} from '../../../__tests__/support/bookSteps';
import getCurrentRoute from '../../../__tests__/support/getCurrentRoute';
import {
  answerCorrectly,
  openScan,
  scanSamplePage,
  takePhoto,
} from '../../../__tests__/support/readingSteps';
import renderApp from '../../../__tests__/support/renderApp';
import {createRecognitionResult} from '../../../dev/camera/createRecognitionResult';
import {EXTRA_SAMPLES} from '../../../dev/camera/extraSamples';
import {SAMPLE_PAGES} from '../../../dev/camera/samplePages';

const INDEX_PAGE = EXTRA_SAMPLES.find(({id}) => id === 'index-page');

const queryShutter = () => screen.queryByRole('button', {name: 'Take photo'});

const renderScan = async options => {
  const app = await renderApp(options);
  await openScan(app);
  return app;
};

const renderScanDuringCooldown = async () => {
  const app = await renderApp();
  await scanSamplePage(app);
  await answerCorrectly(app);
  await openScan(app);
  return app;
};

const spyOnRecognition = ({phone}) =>
  jest.spyOn(phone.services.textRecognizer, 'recognizeText');

test('opens Add Book when there is no book', async () => {
  await renderScan({books: []});

  expect(getCurrentRoute().name).toBe(ROUTE_ADD_BOOK);
});

test('returns from Add Book with the first book selected', async () => {
  const app = await renderScan({books: []});

  await addBookManually(app, 'Emma');

  expect(screen.getByRole('button', {name: 'Book: Emma'})).toBeVisible();
});

test('stays on Home when Scan is closed during recognition', async () => {
  const app = await renderScan();
  let resolveRecognition;
  spyOnRecognition(app).mockReturnValue(
    new Promise(resolve => {
      resolveRecognition = resolve;
    }),
  );
  await takePhoto(app);

  await app.pressButton('Close');
  await app.changePhone(() =>
    resolveRecognition(createRecognitionResult(SAMPLE_PAGES[0])),
  );

  expect(getCurrentRoute().name).toBe(ROUTE_HOME);
});

describe('rejections', () => {
  test.each([
    [
      "Couldn't read enough text – fill the frame with one page",
      ({phone}) => phone.camera.showText('Chapter One'),
    ],
    [
      "That's too much text for one page",
      ({phone}) => phone.camera.showText('The tide came in. '.repeat(1200)),
    ],
    [
      'Try a page with more prose.',
      app =>
        spyOnRecognition(app).mockResolvedValue(
          createRecognitionResult(INDEX_PAGE),
        ),
    ],
    [
      "Couldn't read that photo. Please try again.",
      ({phone}) => phone.camera.showUnreadableImage(),
    ],
    [
      "Couldn't save that. Free up some space and try again.",
      ({phone}) => phone.database.setState({isDiskFull: true}),
    ],
  ])(
    'shows "%s" with a Retry button',
    async (expectedMessage, causeRejection) => {
      const app = await renderScan();
      causeRejection(app);

      await takePhoto(app);

      expect(screen.getByText(expectedMessage)).toBeVisible();
      expect(screen.getByRole('button', {name: 'Retry'})).toBeVisible();
    },
  );

  test('accepts a page after a retry', async () => {
    const app = await renderScan();
    app.phone.camera.showText('Chapter One');
    await takePhoto(app);
    app.phone.camera.showSamplePage(0);

    await app.pressButton('Retry');
    await takePhoto(app);

    expect(getCurrentRoute().name).toBe(ROUTE_QUESTION);
  });
});

describe('cooldown', () => {
  test('counts down with the shutter disabled', async () => {
    const {phone, changePhone} = await renderScanDuringCooldown();

    await changePhone(() => phone.advanceTime(19));

    expect(screen.getByText('Scan again in 1 second')).toBeVisible();
    expect(queryShutter()).toBeDisabled();
  });

  test('enables the shutter when it ends', async () => {
    const {phone, changePhone} = await renderScanDuringCooldown();

    await changePhone(() => phone.advanceTime(20));

    expect(screen.queryByRole('timer')).toBeNull();
    expect(queryShutter()).toBeEnabled();
  });
});

describe('daily limit', () => {
  test('replaces the camera with the reset time', async () => {
    await renderScan({dailyPageCounts: [100]});

    expect(screen.getByText(/opens again at 12:00 AM/)).toBeVisible();
    expect(queryShutter()).toBeNull();
  });

  test('shows the camera again at midnight', async () => {
    const {phone, changePhone} = await renderScan({dailyPageCounts: [100]});

    await changePhone(() => phone.advanceTime(14 * 3600));

    expect(queryShutter()).toBeEnabled();
  });

  test('asks to confirm the time after an offline date change', async () => {
    const {phone, changePhone} = await renderScan({dailyPageCounts: [100]});

    await changePhone(() => {
      phone.network.setState({isOnline: false});
      phone.shiftWallClock(86400);
    });

    expect(screen.getByText('Connect to confirm the time')).toBeVisible();
  });
});
