import {screen} from '@testing-library/react-native';
import {secondsInDay} from 'date-fns/constants';
import {createSelectionToken} from 'domain/androidSelection';
import renderApp from '../../../__tests__/support/renderApp';
import {BLOCKED_APPS} from '../../../dev/fixtures/seedApp';

const openStrictMode = async (options = {}) => {
  const app = await renderApp(options);
  await app.pressButton('Settings');
  await app.press(
    options.strictDayCount
      ? screen.getByRole('button', {name: /Extend Strict Mode/})
      : screen.getByRole('switch', {name: /Strict Mode/}),
  );
  return {
    ...app,
    selectDuration: name => app.press(screen.getByRole('radio', {name})),
  };
};

describe('starting', () => {
  test.each([
    ['1 day', 'Tue, Feb 2, 10:00 AM'],
    ['7 days', 'Mon, Feb 8, 10:00 AM'],
    ['30 days', 'Wed, Mar 3, 10:00 AM'],
  ])('shows the end time of %s', async (duration, expectedEndTime) => {
    const {selectDuration} = await openStrictMode({isPremium: true});

    await selectDuration(duration);

    expect(screen.getByText(expectedEndTime)).toBeVisible();
  });

  test('shows the time left after the confirmation', async () => {
    const {pressButton} = await openStrictMode();
    await pressButton('Lock in for 1 day');

    await pressButton('Lock in');

    expect(screen.getByRole('timer')).toHaveTextContent(/1 day/);
  });

  test('stays off when the confirmation is declined', async () => {
    const {pressButton} = await openStrictMode();
    await pressButton('Lock in for 1 day');

    await pressButton('Not yet');
    await pressButton('Back');

    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('shows a failed save inside the confirmation', async () => {
    const {phone, pressButton} = await openStrictMode();
    await pressButton('Lock in for 1 day');
    phone.database.setState({isDiskFull: true});

    await pressButton('Lock in');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save that/);
  });

  test('warns that a running override will end', async () => {
    const {user, press, pressButton} = await renderApp();
    await pressButton(/Emergency Override/);
    await user.paste(screen.getByLabelText(/I need this/), 'I need this');
    await pressButton('Unlock for 5 minutes');
    await pressButton('Settings');

    await press(screen.getByRole('switch'));

    expect(screen.getByText('Your running override ends now')).toBeVisible();
  });
});

describe('without premium', () => {
  test.each(['7 days', '30 days'])(
    'opens the Paywall for %s',
    async duration => {
      const {pressButton, selectDuration} = await openStrictMode();
      await selectDuration(`${duration}, Premium`);

      await pressButton(`Lock in for ${duration}`);

      expect(screen.getByText('Lock in for longer')).toBeVisible();
    },
  );

  test('keeps the duration after a purchase', async () => {
    const {pressButton, selectDuration} = await openStrictMode();
    await selectDuration('30 days, Premium');
    await pressButton('Lock in for 30 days');

    await pressButton('Subscribe');

    expect(screen.getByRole('radio', {name: '30 days'})).toBeChecked();
  });

  test('explains when the next free extension is available', async () => {
    const {pressButton} = await openStrictMode({strictDayCount: 1});
    await pressButton('Extend by 1 day');

    await pressButton('Extend');

    expect(screen.getByText(/Free in the last 24 hours/)).toBeVisible();
  });
});

describe('while active', () => {
  const ACTIVE_OPTIONS = {isPremium: true, strictDayCount: 7};

  test('previews an extension from the current end time', async () => {
    const {selectDuration} = await openStrictMode(ACTIVE_OPTIONS);

    await selectDuration('7 days');

    expect(screen.getByText('New end: Mon, Feb 15, 10:00 AM')).toBeVisible();
  });

  test('adds an extension to the time left', async () => {
    const {pressButton, selectDuration} = await openStrictMode(ACTIVE_OPTIONS);
    await selectDuration('30 days');
    await pressButton('Extend by 30 days');

    await pressButton('Extend');

    expect(screen.getByRole('timer')).toHaveTextContent(/37 days/);
  });

  test('adds apps to the Blocked Set', async () => {
    const {phone, pressButton} = await openStrictMode(ACTIVE_OPTIONS);
    phone.dialogs.presetResponse(
      'picker',
      createSelectionToken({packageNames: [...BLOCKED_APPS, 'example.huddle']}),
    );

    await pressButton(/Add apps/);

    expect(screen.getByText('5 apps')).toBeVisible();
  });

  test('asks for a connection after an offline date change', async () => {
    const {phone, changePhone} = await openStrictMode(ACTIVE_OPTIONS);

    await changePhone(() => {
      phone.network.setState({isOnline: false});
      phone.shiftWallClock(30 * secondsInDay);
    });

    expect(screen.getByText('Connect to confirm the time')).toBeVisible();
  });

  test('offers a new start when the time runs out', async () => {
    const {phone, changePhone} = await openStrictMode(ACTIVE_OPTIONS);

    await changePhone(() => phone.advanceTime(7 * secondsInDay));

    expect(
      screen.getByRole('button', {name: 'Lock in for 1 day'}),
    ).toBeVisible();
  });
});
