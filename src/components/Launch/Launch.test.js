import {screen} from '@testing-library/react-native';
import renderApp from '../../../__tests__/support/renderApp';

const FAILURE_TITLE = "Couldn't open your reading history";

const renderWithUnreadableDatabase = () =>
  renderApp({
    dailyPageCounts: [6],
    beforeLaunch: phone => phone.database.setState({isUnreadable: true}),
  });

test('shows the cached balance when the database cannot be opened', async () => {
  await renderWithUnreadableDatabase();

  expect(screen.getByText(FAILURE_TITLE)).toBeVisible();
  expect(screen.getByText('Your last balance was 12:00')).toBeVisible();
});

test('keeps the native policy when the database cannot be opened', async () => {
  const {phone} = await renderWithUnreadableDatabase();

  expect(phone.enforcer.getAvailableSeconds()).toBe(720);
});

test('opens the existing database on a retry', async () => {
  const {phone, pressButton} = await renderWithUnreadableDatabase();
  phone.database.setState({isUnreadable: false});

  await pressButton('Retry');

  expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
  expect(phone.enforcer.getAvailableSeconds()).toBe(720);
});

test('asks for an update when a later version wrote the database', async () => {
  await renderApp({
    beforeLaunch: phone => phone.database.queryRows('PRAGMA user_version = 99'),
  });

  expect(
    screen.getByText('Update Foxleaf to open your reading history.'),
  ).toBeVisible();
});
