import {fireEvent, screen} from '@testing-library/react-native';
import {secondsInDay} from 'date-fns/constants';
import renderApp from '../../../__tests__/support/renderApp';

const UNLOCK_LABEL = 'Unlock for 5 minutes';

const getPhraseField = () => screen.getByLabelText(/I need this/);

const openOverride = async options => {
  const app = await renderApp(options);
  await app.pressButton(/Emergency Override/);
  const enterPhrase = phrase => app.user.paste(getPhraseField(), phrase);
  const unlockApps = async () => {
    await enterPhrase('I need this');
    await app.pressButton(UNLOCK_LABEL);
  };
  return {...app, enterPhrase, unlockApps};
};

test('shows the overrides left today', async () => {
  await openOverride({usedOverrideCount: 1});

  expect(screen.getByText('2 of 3 left today')).toBeVisible();
});

test('keeps the unlock disabled for an incomplete phrase', async () => {
  const {enterPhrase} = await openOverride();

  await enterPhrase('I need');

  expect(screen.getByRole('button', {name: UNLOCK_LABEL})).toBeDisabled();
});

test('accepts the phrase in any case, with extra spaces and a full stop', async () => {
  const {phone, enterPhrase, pressButton} = await openOverride();
  await enterPhrase(' i  NEED this. ');

  await pressButton(UNLOCK_LABEL);

  expect(phone.enforcer.getStatus().isShielded).toBe(false);
});

test('explains a wrong phrase submitted with the return key', async () => {
  const {enterPhrase} = await openOverride();
  await enterPhrase('let me in');

  fireEvent(getPhraseField(), 'submitEditing');

  expect(
    await screen.findByText('Type "I need this" to continue.'),
  ).toBeVisible();
});

test('returns to Home after unlocking', async () => {
  const {unlockApps} = await openOverride();

  await unlockApps();

  expect(screen.getByRole('button', {name: 'Settings'})).toBeVisible();
});

test('uses no override when the user goes back', async () => {
  const {enterPhrase, pressButton} = await openOverride();
  await enterPhrase('I need this');

  await pressButton('Back');
  await pressButton(/Emergency Override/);

  expect(screen.getByText('3 of 3 left today')).toBeVisible();
});

test('uses no override when the unlock fails', async () => {
  const {phone, unlockApps} = await openOverride();
  phone.screenTime.setState({failingMethods: ['applyPolicy']});

  await unlockApps();

  expect(screen.getByText(/No override was used/)).toBeVisible();
  expect(screen.getByText('3 of 3 left today')).toBeVisible();
});

test('retries a failed unlock without retyping', async () => {
  const {phone, unlockApps, pressButton} = await openOverride({
    usedOverrideCount: 2,
  });
  phone.screenTime.setState({failingMethods: ['applyPolicy']});
  await unlockApps();
  phone.screenTime.setState({failingMethods: []});

  await pressButton(UNLOCK_LABEL);

  expect(phone.enforcer.getStatus().isShielded).toBe(false);
});

test('counts a running override down', async () => {
  const {phone, unlockApps, pressButton, changePhone} = await openOverride();
  await unlockApps();
  await pressButton(/Override/);

  await changePhone(() => phone.advanceTime(75));

  expect(screen.getByRole('timer')).toHaveTextContent('3:45');
});

test('says when used overrides return', async () => {
  await openOverride({usedOverrideCount: 3});

  expect(screen.getByText(/3 new overrides on Tue, 12:00 AM/)).toBeVisible();
});

test('offers overrides again after midnight', async () => {
  const {phone, changePhone} = await openOverride({usedOverrideCount: 3});

  await changePhone(() => phone.advanceTime(secondsInDay));

  expect(screen.getByText('3 of 3 left today')).toBeVisible();
});

test('asks for a connection when none are left on an unverified clock', async () => {
  const {phone, changePhone} = await openOverride({usedOverrideCount: 3});

  await changePhone(() => {
    phone.network.setState({isOnline: false});
    phone.shiftWallClock(secondsInDay);
  });

  expect(screen.getByText('Connect to confirm the time')).toBeVisible();
});

test('unlocks while signed out', async () => {
  const {phone, unlockApps} = await openOverride({isSignedIn: false});

  await unlockApps();

  expect(phone.enforcer.getStatus().isShielded).toBe(false);
});

test('leads to sign-in when none are left while signed out', async () => {
  const {pressButton} = await openOverride({
    isSignedIn: false,
    usedOverrideCount: 3,
  });

  await pressButton('Sign in to earn time');

  expect(
    screen.getByRole('button', {name: 'Continue with Google'}),
  ).toBeVisible();
});

test('shows no phrase field during Strict Mode', async () => {
  const {phone, runInBackground} = await openOverride({
    strictDayCount: 1,
    beforeLaunch: ({advanceTime}) => advanceTime(secondsInDay),
  });

  // No button opens the screen during Strict Mode, so its stored end is moved.
  await runInBackground(() =>
    phone.database.queryRows(
      'UPDATE restrictions SET expires_at = expires_at + 3600000',
    ),
  );

  expect(
    screen.getByText('Overrides are off until Tue, Feb 2, 11:00 AM.'),
  ).toBeVisible();
  expect(screen.queryByLabelText(/I need this/)).toBeNull();
});
