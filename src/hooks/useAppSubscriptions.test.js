import {screen} from '@testing-library/react-native';
import {secondsInDay} from 'date-fns/constants';
import renderApp from '../../__tests__/support/renderApp';

const SIGNED_OUT_NOTICE = 'Blocking continues while signed out.';

const queryIsPremium = phone =>
  phone.database.queryRows('SELECT is_premium FROM users')[0].is_premium === 1;

test('signs out, and keeps the shield, when the server rejects the session', async () => {
  const {phone, changePhone} = await renderApp();

  await changePhone(() => phone.server.revokeSessions());

  expect(screen.getByText(SIGNED_OUT_NOTICE)).toBeVisible();
  expect(phone.enforcer.isShielded()).toBe(true);
});

test('keeps the reading data when another phone deletes the account', async () => {
  const {phone, changePhone} = await renderApp({dailyPageCounts: [1]});

  await changePhone(() => phone.server.pushEvent({type: 'accountDeleted'}));

  expect(screen.getByText(SIGNED_OUT_NOTICE)).toBeVisible();
  expect(phone.enforcer.getAvailableSeconds()).toBe(120);
});

test('refreshes the entitlement when the server pushes an update', async () => {
  const {phone, changePhone} = await renderApp({isPremium: true});
  phone.services.billing.getEntitlement = async () => ({
    premium: false,
    expiresAt: null,
  });

  await changePhone(() => phone.server.pushEvent({type: 'accountUpdated'}));

  expect(queryIsPremium(phone)).toBe(false);
});

test('ends an expired Strict Mode as soon as the phone reconnects', async () => {
  const app = await renderApp({
    strictDayCount: 1,
    beforeLaunch: phone => {
      phone.network.setState({isOnline: false});
      phone.rebootPhone(secondsInDay);
    },
  });
  expect(screen.getByText('Connect to confirm the time')).toBeVisible();

  await app.changePhone(() => app.phone.network.setState({isOnline: true}));

  expect(
    screen.getByRole('button', {name: /^Emergency Override/}),
  ).toBeVisible();
});
