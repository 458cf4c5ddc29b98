import {screen} from '@testing-library/react-native';
import renderApp from '../../../__tests__/support/renderApp';

const HEADLINE = 'Keep the habit growing';

const getButton = name => screen.getByRole('button', {name});

const openPaywall = async ({outcome = 'purchased', network, platform} = {}) => {
  const app = await renderApp({
    platform,
    beforeLaunch: phone => {
      phone.billing.setState({outcome});
      phone.network.setState(network);
    },
  });
  await app.pressButton('Settings');
  await app.pressButton(/Upgrade to Premium/);
  return app;
};

describe('plans', () => {
  test('preselects the yearly plan, with its price and saving', async () => {
    await openPaywall();

    expect(screen.getByRole('radio', {checked: true})).toHaveTextContent(
      /Yearly.*Save 37%.*\$29\.99/,
    );
  });

  test('states the renewal price of the selected plan', async () => {
    const {press} = await openPaywall();

    await press(screen.getByRole('radio', {name: /Monthly/}));

    expect(screen.getByText(/Renews at \$3\.99 a month/)).toBeVisible();
  });

  test("names the phone's store in the terms", async () => {
    await openPaywall({platform: 'android'});

    expect(screen.getByText(/cancel in Google Play/)).toBeVisible();
  });

  test.each([
    ['Terms of Use', 'https://foxleaf.example/terms'],
    ['Privacy Policy', 'https://foxleaf.example/privacy'],
  ])('opens the %s', async (name, expectedUrl) => {
    const {phone, press} = await openPaywall();

    await press(screen.getByRole('link', {name}));

    expect(phone.apps.getState().browserUrl).toBe(expectedUrl);
  });

  test('offers no purchase when the plans fail to load', async () => {
    await openPaywall({network: {isServerReachable: false}});

    expect(screen.getByText("Couldn't load the prices.")).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Subscribe'})).toBeNull();
  });

  test('loads the plans on a retry', async () => {
    const {phone, pressButton} = await openPaywall({
      network: {isServerReachable: false},
    });
    phone.network.setState({isServerReachable: true});

    await pressButton('Retry');

    expect(screen.getByText('$29.99')).toBeVisible();
  });
});

describe('purchase', () => {
  test('buys the selected plan and returns to the caller', async () => {
    const {press, pressButton} = await openPaywall();
    await press(screen.getByRole('radio', {name: /Monthly/}));

    await pressButton('Subscribe');

    expect(screen.queryByText(HEADLINE)).toBeNull();
    expect(screen.getByText('Active until Mar 1, 2027')).toBeVisible();
  });

  test.each([
    ['failed', "The store couldn't finish that. Please try again."],
    ['timeout', 'The store took too long to answer. Please try again.'],
    ['cancelled', "Purchase cancelled. You weren't charged."],
  ])(
    'explains the outcome %s and allows a retry',
    async (outcome, expectedMessage) => {
      const {pressButton} = await openPaywall({outcome});

      await pressButton('Subscribe');

      expect(screen.getByText(expectedMessage)).toBeVisible();
      expect(getButton('Subscribe')).toBeEnabled();
    },
  );

  test('offers no second purchase while one is pending', async () => {
    const {pressButton} = await openPaywall({outcome: 'pending'});

    await pressButton('Subscribe');

    expect(screen.getByText(/waiting to be confirmed/)).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Subscribe'})).toBeNull();
  });

  test('closes when a pending purchase is approved', async () => {
    const {phone, pressButton, changePhone} = await openPaywall({
      outcome: 'pending',
    });
    await pressButton('Subscribe');

    await changePhone(phone.billing.approvePendingPurchase);

    expect(screen.getByText('Active until Feb 1, 2028')).toBeVisible();
  });
});

describe('restore', () => {
  test('says when there is nothing to restore', async () => {
    const {pressButton} = await openPaywall();

    await pressButton('Restore purchases');

    expect(screen.getByText('No subscription found to restore.')).toBeVisible();
  });

  test('closes after restoring a subscription', async () => {
    const {phone, pressButton, changePhone} = await openPaywall({
      network: {isServerReachable: false},
    });
    await changePhone(() => phone.billing.grantPlan('yearly'));
    phone.network.setState({isServerReachable: true});

    await pressButton('Restore purchases');

    expect(screen.getByText('Active until Feb 1, 2028')).toBeVisible();
  });
});

describe('offline', () => {
  test('disables purchase and restore, with the reason', async () => {
    const {phone, changePhone} = await openPaywall();

    await changePhone(() => phone.network.setState({isOnline: false}));

    expect(screen.getByText(/Connect to subscribe or restore/)).toBeVisible();
    expect(getButton('Subscribe')).toBeDisabled();
    expect(getButton('Restore purchases')).toBeDisabled();
  });

  test('loads the plans when the connection returns', async () => {
    const {phone, changePhone} = await openPaywall({
      network: {isOnline: false},
    });

    await changePhone(() => phone.network.setState({isOnline: true}));

    expect(screen.getByText('$29.99')).toBeVisible();
  });
});
