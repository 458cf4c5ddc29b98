import {screen} from '@testing-library/react-native';
import {createSelectionToken} from 'domain/androidSelection';
import {BLOCKED_APPS} from '../../dev/fixtures/seedApp';
import renderApp from '../support/renderApp';

const getToggle = () => screen.getByRole('switch', {name: /Strict Mode/});

/** Starts Strict Mode for one day, and returns to Settings. */
const startStrictMode = async options => {
  const app = await renderApp(options);
  await app.pressButton('Settings');
  await app.press(getToggle());
  await app.pressButton('Lock in for 1 day');
  await app.pressButton('Lock in');
  await app.pressButton('Back');
  return app;
};

test('check 9: Strict Mode hides the override button', async () => {
  const {pressButton} = await startStrictMode();

  await pressButton('Back');

  expect(screen.getByRole('button', {name: 'Scan Page'})).toBeVisible();
  expect(screen.queryByRole('button', {name: /Emergency Override/})).toBeNull();
});

test('check 9: the Strict Mode toggle cannot be turned off', async () => {
  const {press} = await startStrictMode();

  await press(getToggle());

  expect(getToggle()).toBeChecked();
  expect(getToggle()).toBeDisabled();
  expect(getToggle()).toHaveTextContent(/1 day left.*can't be turned off/);
});

test('check 9: removing an app from the Blocked Set is refused', async () => {
  const {phone, pressButton} = await startStrictMode();
  phone.dialogs.presetResponse(
    'picker',
    createSelectionToken({packageNames: BLOCKED_APPS.slice(1)}),
  );

  await pressButton(/Blocked apps/);

  expect(screen.getByRole('alert')).toHaveTextContent(/added but not removed/);
  expect(screen.getByText('4 apps')).toBeVisible();
});
