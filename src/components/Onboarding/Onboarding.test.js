import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {createSelectionToken} from 'domain/androidSelection';
import renderApp from '../../../__tests__/support/renderApp';
import {BLOCKED_APP} from '../../../dev/fixtures/seedApp';
import {SYSTEM_SETTINGS} from '../../../dev/phone/createAppSwitcher';

const BUTTON_NAMES_BY_STEP = [
  ['Continue'],
  ['Continue'],
  ['Choose apps', 'Continue'],
  ['Continue'],
];

const expectStep = stepNumber =>
  expect(screen.getByLabelText(`Step ${stepNumber} of 5`)).toBeVisible();

const getNameInput = () => screen.getByLabelText("Fox's name");

/** Advances to `stepNumber`. Each dialog is accepted, unless `responses` has an answer for it. */
const renderStep = async (stepNumber, {platform, ...responses} = {}) => {
  const app = await renderApp({platform, isOnboarded: false});
  Object.entries({
    screenTime: true,
    notifications: true,
    camera: true,
    picker: createSelectionToken({packageNames: [BLOCKED_APP]}),
    ...responses,
  }).forEach(([name, response]) =>
    app.phone.dialogs.presetResponse(name, response),
  );
  for (const name of BUTTON_NAMES_BY_STEP.slice(0, stepNumber - 1).flat()) {
    await app.pressButton(name);
  }
  return app;
};

afterEach(() => jest.restoreAllMocks());

test('returns to the previous step', async () => {
  const {pressButton} = await renderStep(3);

  await pressButton('Back');

  expectStep(2);
});

test.each([1, 3, 4, 5])(
  'resumes at step %i after a restart',
  async stepNumber => {
    const {restartApp} = await renderStep(stepNumber);

    await restartApp();

    expectStep(stepNumber);
  },
);

describe('permissions on iOS', () => {
  test('requests Screen Time and notifications', async () => {
    const {phone, pressButton} = await renderStep(2);

    await pressButton('Continue');

    expect(phone.permissions.getState()).toEqual({
      screenTime: 'approved',
      notifications: 'approved',
    });
  });

  test('explains a refusal of Screen Time', async () => {
    const {pressButton} = await renderStep(2, {screenTime: false});

    await pressButton('Continue');

    expect(screen.getByText(/Blocking can't work/)).toBeVisible();
  });

  test('continues after an accepted retry', async () => {
    const {phone, pressButton} = await renderStep(2, {screenTime: false});
    await pressButton('Continue');
    phone.dialogs.presetResponse('screenTime', true);

    await pressButton('Retry');

    expectStep(3);
  });

  test('opens system Settings after a refusal', async () => {
    const {phone, pressButton} = await renderStep(2, {screenTime: false});
    await pressButton('Continue');

    await pressButton('Open Settings');

    expect(phone.apps.getState().foregroundApp).toBe(SYSTEM_SETTINGS);
  });

  test('shows an approval given in system Settings', async () => {
    const {phone, pressButton, runInBackground} = await renderStep(2, {
      screenTime: false,
    });
    await pressButton('Continue');

    await runInBackground(() =>
      phone.permissions.setStatus('screenTime', 'approved'),
    );

    expect(screen.getByLabelText('Screen Time, allowed')).toBeVisible();
  });

  test('continues after a refusal of notifications', async () => {
    const {pressButton} = await renderStep(2, {notifications: false});

    await pressButton('Continue');

    expectStep(3);
  });
});

describe('permissions on Android', () => {
  test('does not continue while a required permission is missing', async () => {
    const {phone, runInBackground} = await renderStep(2, {platform: 'android'});

    await runInBackground(() =>
      phone.permissions.setStatus('usageAccess', 'approved'),
    );

    expect(screen.getByText('Allow display over apps')).toBeVisible();
    expect(screen.queryByText('Continue')).toBeNull();
  });

  test('continues without battery access and notifications', async () => {
    const {phone, pressButton, runInBackground} = await renderStep(2, {
      platform: 'android',
      notifications: false,
    });
    await runInBackground(() =>
      phone.permissions.setState({
        usageAccess: 'approved',
        overlay: 'approved',
      }),
    );

    await pressButton('Continue');

    expect(phone.permissions.getStatus('notifications')).toBe('denied');
    expectStep(3);
  });

  test('resumes after a restart during a visit to system Settings', async () => {
    const {phone, restartApp} = await renderStep(2, {platform: 'android'});
    phone.permissions.setStatus('usageAccess', 'approved');

    await restartApp();

    expectStep(2);
  });

  test('returns to the previous step on the hardware back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderStep(2, {platform: 'android'});
    // BackHandler calls the most recent listener first.
    const [, handleBackPress] = addListener.mock.lastCall;

    await act(async () => handleBackPress());

    expectStep(1);
  });
});

describe('apps', () => {
  test('summarizes the selection', async () => {
    const {pressButton} = await renderStep(3, {
      picker: createSelectionToken({
        packageNames: [BLOCKED_APP],
        categories: ['game'],
      }),
    });

    await pressButton('Choose apps');

    expect(screen.getByText('1 app, 1 category')).toBeVisible();
  });

  test('refuses an empty selection', async () => {
    const {pressButton} = await renderStep(3, {
      picker: createSelectionToken({packageNames: []}),
    });

    await pressButton('Choose apps');

    expect(
      screen.getByText('Choose at least one app or category.'),
    ).toBeVisible();
    expect(screen.queryByText('Continue')).toBeNull();
  });

  test('shows no error after a cancelled picker', async () => {
    const {pressButton} = await renderStep(3, {picker: null});

    await pressButton('Choose apps');

    expect(screen.getByText('Nothing chosen yet')).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('asks again when a revocation voided the selection', async () => {
    const {phone, pressButton, restartApp} = await renderStep(4);
    phone.permissions.setStatus('screenTime', 'denied');
    await restartApp();

    await pressButton('Retry');

    expect(screen.getByText('Nothing chosen yet')).toBeVisible();
  });
});

describe('camera', () => {
  test('explains a refusal', async () => {
    const {pressButton} = await renderStep(4, {camera: false});

    await pressButton('Continue');

    expect(screen.getByText('The camera is off')).toBeVisible();
  });

  test('continues after a refusal', async () => {
    const {pressButton} = await renderStep(4, {camera: false});
    await pressButton('Continue');

    await pressButton('Continue');

    expectStep(5);
  });
});

describe('name', () => {
  test('opens Home with a suggested name', async () => {
    const {pressButton} = await renderStep(5);
    await pressButton('Maple');

    await pressButton('Start reading');

    expect(screen.getByText('Scan Page')).toBeVisible();
    expect(screen.getByText(/Maple/)).toBeVisible();
  });

  test('counts an emoji as one character, and no outer spaces', async () => {
    await renderStep(5);

    fireEvent.changeText(getNameInput(), ' Kit🦊 ');

    expect(screen.getByText('4/20')).toBeVisible();
  });

  test.each([
    ['  ', 'Give your fox a name.'],
    ['Sir Reginald Bushytail', 'Keep the name to 20 characters.'],
  ])('refuses the name %j', async (name, expectedMessage) => {
    const {pressButton} = await renderStep(5);
    fireEvent.changeText(getNameInput(), name);

    await pressButton('Start reading');

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('keeps the typed name after going back a step', async () => {
    const {pressButton} = await renderStep(5);
    fireEvent.changeText(getNameInput(), 'Rusty');

    await pressButton('Back');
    await pressButton('Continue');

    expect(getNameInput()).toHaveDisplayValue('Rusty');
  });
});
