import {screen} from '@testing-library/react-native';
import Fox from 'common/Fox/Fox';
import Screen from 'common/Screen/Screen';
import {OVERRIDE_PHRASE} from 'domain/override';
import * as routes from 'navigation/routes';
import createStore from 'store/createStore';
import {startOverride} from 'store/override/overrideThunks';
import getCurrentRoute from '../../../__tests__/support/getCurrentRoute';
import renderApp from '../../../__tests__/support/renderApp';

const DAY_SECONDS = 86400;
const CONFIRM_TIME = 'Connect to confirm the time';

const getButton = name => screen.getByRole('button', {name});

const renderWithRunningOverride = () =>
  renderApp({
    beforeLaunch: phone =>
      createStore(phone.services).dispatch(startOverride(OVERRIDE_PHRASE)),
  });

const changeDateOffline = ({phone, changePhone}) =>
  changePhone(() => {
    phone.network.setState({isOnline: false});
    phone.shiftWallClock(2 * DAY_SECONDS);
  });

describe('balance', () => {
  test('shows locked apps and the earning rate at zero', async () => {
    await renderApp();

    expect(screen.getByText('0:00')).toBeVisible();
    expect(screen.getByText('Apps locked')).toBeVisible();
    expect(
      screen.getByText('One page opens your apps for 2 min'),
    ).toBeVisible();
  });

  test.each([
    [720, '12:00', 'Unlocked – 12 min left'],
    [90, '1:30', 'Unlocked – 1 min left'],
    [45, '0:45', 'Unlocked – 45 sec left'],
    [4500, '75:00', 'Unlocked – 1 hr 15 min left'],
  ])(
    'shows %i seconds as %s and "%s"',
    async (balanceSeconds, balance, lockLabel) => {
      await renderApp({dailyPageCounts: [40], balanceSeconds});

      expect(screen.getByText(balance)).toBeVisible();
      expect(screen.getByText(lockLabel)).toBeVisible();
    },
  );

  test('is spoken in minutes and seconds', async () => {
    await renderApp({dailyPageCounts: [1], balanceSeconds: 90});

    expect(
      screen.getByLabelText('Balance: 1 minute, 30 seconds'),
    ).toBeVisible();
  });

  test('names the number of apps that it opens', async () => {
    await renderApp({dailyPageCounts: [1]});

    expect(screen.getByText('to spend in 4 apps')).toBeVisible();
  });

  test('does not tick while Foxleaf is in front', async () => {
    const {phone, changePhone} = await renderApp({dailyPageCounts: [6]});

    await changePhone(() => phone.advanceTime(90));

    expect(screen.getByText('12:00')).toBeVisible();
  });
});

describe('reading summary', () => {
  test("shows today's pages against the goal", async () => {
    await renderApp({dailyPageCounts: [12, 6]});

    expect(getButton('Today: 6 of 10 pages')).toBeVisible();
  });

  test('starts a new day at midnight', async () => {
    const {phone, changePhone} = await renderApp({dailyPageCounts: [6]});

    await changePhone(() => phone.advanceTime(DAY_SECONDS));

    expect(getButton('Today: 0 of 10 pages')).toBeVisible();
  });

  test('shows the streak that reached yesterday', async () => {
    await renderApp({dailyPageCounts: [10, 12, 6]});

    expect(getButton('Streak: 2 days')).toBeVisible();
  });

  test('shows the current book with its pages', async () => {
    await renderApp({dailyPageCounts: [1]});

    expect(screen.getByText('R. L. Stevenson · 1 page')).toBeVisible();
  });
});

describe('companion', () => {
  test('shows its stage and the pages to the next one', async () => {
    await renderApp({dailyPageCounts: [12]});

    expect(screen.getByText('Juniper · Kit')).toBeVisible();
    expect(screen.getByText('38 pages to grow')).toBeVisible();
  });

  test.each([
    ['idle', '22:59'],
    ['sleeping', '23:00'],
    ['sleeping', '05:59'],
    ['idle', '06:00'],
  ])('is %s at %s', async (mood, localTime) => {
    await renderApp({startTime: `2027-02-01T${localTime}:00-05:00`});

    expect(screen.UNSAFE_getByType(Fox.type).props.mood).toBe(mood);
  });
});

describe('navigation', () => {
  test.each([
    ['Books', routes.ROUTE_BOOKS],
    ['Progress', routes.ROUTE_PROGRESS],
    ['Settings', routes.ROUTE_SETTINGS],
    ['Scan Page', routes.ROUTE_SCAN],
    [/^Emergency Override/, routes.ROUTE_OVERRIDE],
    [/^Juniper/, routes.ROUTE_COMPANION],
    [/^Today/, routes.ROUTE_PROGRESS],
    [/^Streak/, routes.ROUTE_PROGRESS],
    [/^Current book/, routes.ROUTE_BOOKS],
  ])('the button %s opens %s', async (name, expectedRoute) => {
    const {pressButton} = await renderApp();

    await pressButton(name);

    expect(getCurrentRoute().name).toBe(expectedRoute);
  });

  test('the book card opens Add Book when there is no book', async () => {
    const {pressButton} = await renderApp({books: []});

    await pressButton(/^Add the book/);

    expect(getCurrentRoute().name).toBe(routes.ROUTE_ADD_BOOK);
  });

  test('the Strict Mode link opens Strict Mode', async () => {
    const {pressButton} = await renderApp({strictDayCount: 1});

    await pressButton(/^Strict Mode until/);

    expect(getCurrentRoute().name).toBe(routes.ROUTE_STRICT_MODE);
  });
});

describe('overrides', () => {
  test('shows how many are left', async () => {
    await renderApp({usedOverrideCount: 1});

    expect(getButton('Emergency Override · 2 left')).toBeVisible();
  });

  test('counts down a running override', async () => {
    const {phone, changePhone} = await renderWithRunningOverride();

    await changePhone(() => phone.advanceTime(61));

    expect(screen.getByText('Override – 3:59 left')).toBeVisible();
  });

  test('counts down without rendering the whole screen', async () => {
    const {phone, changePhone} = await renderWithRunningOverride();
    const previousProps = screen.UNSAFE_getByType(Screen).props;

    await changePhone(() => phone.advanceTime(1));

    expect(screen.UNSAFE_getByType(Screen).props).toBe(previousProps);
  });

  test('shows locked apps when the override ends', async () => {
    const {phone, changePhone} = await renderWithRunningOverride();

    await changePhone(() => phone.advanceTime(300));

    expect(screen.getByText('Apps locked')).toBeVisible();
  });

  test('asks to confirm the time when none is left', async () => {
    const app = await renderApp({usedOverrideCount: 3});

    await changeDateOffline(app);

    expect(screen.getByText(CONFIRM_TIME)).toBeVisible();
  });

  test('does not ask to confirm the time while one is left', async () => {
    const app = await renderApp({usedOverrideCount: 2});

    await changeDateOffline(app);

    expect(screen.queryByText(CONFIRM_TIME)).toBeNull();
  });
});

describe('Strict Mode', () => {
  test('replaces the override link with the end time and the time left', async () => {
    await renderApp({strictDayCount: 1});

    expect(
      getButton('Strict Mode until Tue, 10:00 AM, 1 day left'),
    ).toBeVisible();
    expect(screen.queryByText(/Emergency Override/)).toBeNull();
  });

  test('adds the date to an end time that is a week away', async () => {
    await renderApp({isPremium: true, strictDayCount: 7});

    expect(getButton(/until Mon, Feb 8, 10:00 AM/)).toBeVisible();
  });

  test('restores the override link when it ends', async () => {
    const {phone, changePhone} = await renderApp({strictDayCount: 1});

    await changePhone(() => phone.advanceTime(DAY_SECONDS));

    expect(getButton('Emergency Override · 3 left')).toBeVisible();
  });

  test('asks to confirm the time after an offline date change', async () => {
    const app = await renderApp({strictDayCount: 1});

    await changeDateOffline(app);

    expect(screen.getByText(CONFIRM_TIME)).toBeVisible();
  });
});
