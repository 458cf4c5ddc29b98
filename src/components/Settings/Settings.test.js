import {screen} from '@testing-library/react-native';
import {secondsInDay} from 'date-fns/constants';
import {createSelectionToken} from 'domain/androidSelection';
import renderApp from '../../../__tests__/support/renderApp';
import {BLOCKED_APP} from '../../../dev/fixtures/seedApp';
import {SYSTEM_SETTINGS} from '../../../dev/phone/createAppSwitcher';

const getButton = name => screen.getByRole('button', {name});

const openSettings = async options => {
  const app = await renderApp(options);
  await app.pressButton('Settings');
  return app;
};

describe('blocking', () => {
  const pickApps = async packageNames => {
    const {phone, pressButton} = await openSettings();
    phone.dialogs.presetResponse(
      'picker',
      createSelectionToken({packageNames}),
    );
    await pressButton(/Blocked apps/);
  };

  test('shows the new Blocked Set after an edit', async () => {
    await pickApps([BLOCKED_APP]);

    expect(screen.getByText('1 app')).toBeVisible();
  });

  test('refuses an empty Blocked Set', async () => {
    await pickApps([]);

    expect(screen.getByRole('alert')).toHaveTextContent(/at least one app/);
    expect(screen.getByText('4 apps')).toBeVisible();
  });

  test('has no permissions row on iOS', async () => {
    await openSettings();

    expect(screen.queryByText('Permissions')).toBeNull();
  });

  test('flags a missing Android permission', async () => {
    await openSettings({
      platform: 'android',
      beforeLaunch: phone => phone.permissions.setStatus('battery', 'denied'),
    });

    expect(getButton(/Permissions/)).toHaveTextContent(/Needs attention/);
  });

  test('turns the toggle off when Strict Mode ends', async () => {
    const {phone, changePhone} = await openSettings({strictDayCount: 1});

    await changePhone(() => phone.advanceTime(secondsInDay));

    expect(screen.getByRole('switch')).not.toBeChecked();
  });
});

describe('notifications', () => {
  const openWithPermission = status =>
    openSettings({
      beforeLaunch: phone =>
        phone.permissions.setStatus('notifications', status),
    });

  test('opens system settings after a refusal', async () => {
    const {phone, pressButton} = await openWithPermission('denied');

    await pressButton('Open Settings');

    expect(phone.apps.getState().foregroundApp).toBe(SYSTEM_SETTINGS);
  });

  test('removes the notice once the prompt is accepted', async () => {
    const {phone, pressButton} = await openWithPermission('notDetermined');
    phone.dialogs.presetResponse('notifications', true);

    await pressButton('Turn on');

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

describe('daily goal', () => {
  const getGoalField = () => screen.getByLabelText('Pages a day');

  const enterGoal = async text => {
    const app = await openSettings();
    await app.pressButton(/Daily goal/);
    await app.user.paste(getGoalField(), text);
    return app;
  };

  test.each(['25', ' 25 ', '025', '２５'])(
    'saves "%s" as 25 pages',
    async text => {
      const {pressButton} = await enterGoal(text);

      await pressButton('Save');

      expect(getButton(/Daily goal/)).toHaveTextContent(/25 pages/);
    },
  );

  test.each(['', '0', '101', '2.5', '1e1'])(
    'refuses "%s" and keeps the text',
    async text => {
      const {pressButton} = await enterGoal(text);

      await pressButton('Save');

      expect(screen.getByText('Choose 1 to 100 pages.')).toBeVisible();
      expect(getGoalField()).toHaveDisplayValue(text);
    },
  );

  test.each([
    ['10', 'One page more', '11'],
    ['10', 'One page fewer', '9'],
    ['', 'One page more', '1'],
    ['500', 'One page fewer', '100'],
  ])('steps from "%s" with "%s" to %s', async (text, name, expectedText) => {
    const {pressButton} = await enterGoal(text);

    await pressButton(name);

    expect(getGoalField()).toHaveDisplayValue(expectedText);
  });

  test.each([
    ['1', 'One page fewer'],
    ['100', 'One page more'],
  ])('at %s disables "%s"', async (text, name) => {
    await enterGoal(text);

    expect(getButton(name)).toBeDisabled();
  });

  test('reopens with the saved goal after closing without saving', async () => {
    const {pressButton} = await enterGoal('40');

    await pressButton('Close');
    await pressButton(/Daily goal/);

    expect(getGoalField()).toHaveDisplayValue('10');
  });
});

describe('subscription', () => {
  test("opens the store's subscription page", async () => {
    const {phone, press} = await openSettings({isPremium: true});

    await press(screen.getByRole('link', {name: 'Manage subscription'}));

    expect(phone.apps.getState().browserUrl).toBe(
      phone.services.billing.managementUrl,
    );
  });

  test('shows a refund without a restart', async () => {
    const {phone, changePhone} = await openSettings({isPremium: true});

    await changePhone(phone.billing.refundPurchase);

    expect(screen.getByText('Free plan')).toBeVisible();
  });

  test('says when premium expired', async () => {
    const {phone, changePhone} = await openSettings({isPremium: true});

    await changePhone(() => phone.advanceTime(366 * secondsInDay));

    expect(screen.getByText(/Premium ended Feb 1, 2028/)).toBeVisible();
  });

  test('says when there is nothing to restore', async () => {
    const {pressButton} = await openSettings();

    await pressButton('Restore purchases');

    expect(screen.getByText(/No subscription found/)).toBeOnTheScreen();
  });

  test('disables restore offline, with the reason', async () => {
    const {phone, changePhone} = await openSettings();

    await changePhone(() => phone.network.setState({isOnline: false}));

    expect(getButton(/Connect to restore/)).toBeDisabled();
  });
});

describe('account', () => {
  test('names the sign-in provider', async () => {
    await openSettings();

    expect(screen.getByText('Signed in with Google')).toBeVisible();
  });

  test('signs out with the shield still on', async () => {
    const {phone, pressButton} = await openSettings({strictDayCount: 1});
    await pressButton('Sign out');

    await pressButton('Yes, sign out');

    expect(getButton('Continue with Google')).toBeVisible();
    expect(phone.enforcer.getStatus().isShielded).toBe(true);
  });

  test('stays signed in when the confirmation is declined', async () => {
    const {pressButton} = await openSettings();
    await pressButton('Sign out');

    await pressButton('Stay signed in');

    expect(screen.getByText('Signed in with Google')).toBeVisible();
  });
});
