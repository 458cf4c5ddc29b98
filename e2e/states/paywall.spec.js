const {expect, test} = require('../support/test');

const openPaywall = async (app, page, preparePhone = () => {}) => {
  await app.launchApp();
  await app.pressButton('Settings');
  await app.runOnPhone(preparePhone);
  await page.getByRole('button', {name: 'Upgrade to Premium'}).click();
};

test('plans', async ({app, page}) => {
  await openPaywall(app, page);

  await expect(page.getByText('Save 37%')).toBeVisible();
  await app.captureState('paywall');
});

test('long prices and terms', async ({app, page}) => {
  await openPaywall(app, page, phone => {
    phone.services.billing.getPlans = async () => [
      {id: 'monthly', displayPrice: 'Rp 65.000,00', priceMicros: 65e9},
      {id: 'yearly', displayPrice: 'Rp 479.000,00', priceMicros: 479e9},
    ];
  });

  await page.getByRole('radio', {name: 'Monthly'}).click();
  await page.setViewportSize({width: 320, height: 568});
  await page
    .getByText('Renews automatically')
    .evaluate(element => element.scrollIntoView());
  await app.captureState('paywall-long-prices');
});

test('plans loading', async ({app, page}) => {
  await openPaywall(app, page, phone => {
    phone.services.billing.getPlans = () => new Promise(() => {});
  });

  await expect(page.getByLabel('Loading prices')).toBeVisible();
  await app.captureState('paywall-loading');
});

test('plans failed', async ({app, page}) => {
  await openPaywall(app, page, phone =>
    phone.network.setState({isServerReachable: false}),
  );

  await expect(page.getByText("Couldn't load the prices.")).toBeVisible();
  await app.captureState('paywall-plans-failed');
});

test('offline', async ({app, page}) => {
  await openPaywall(app, page, phone =>
    phone.network.setState({isOnline: false}),
  );

  await expect(page.getByText('Connect to subscribe')).toBeVisible();
  await app.captureState('paywall-offline');
});

test('purchase in progress', async ({app, page}) => {
  await openPaywall(app, page, phone => {
    phone.services.billing.purchase = () => new Promise(() => {});
  });

  await app.pressButton('Subscribe');

  await expect(page.getByRole('button', {name: 'Subscribe'})).toBeDisabled();
  await app.captureState('paywall-purchasing');
});

for (const [outcome, expectedText] of [
  ['failed', "The store couldn't finish that"],
  ['timeout', 'The store took too long'],
  ['cancelled', 'Purchase cancelled'],
  ['pending', 'Almost there'],
]) {
  test(`purchase outcome ${outcome}`, async ({app, page}) => {
    await openPaywall(app, page);
    await app.runOnPhone((phone, state) => phone.billing.setState(state), {
      outcome,
    });

    await app.pressButton('Subscribe');

    await expect(page.getByText(expectedText)).toBeVisible();
    await app.captureState(`paywall-${outcome}`);
  });
}

test('nothing to restore', async ({app, page}) => {
  await openPaywall(app, page);

  await app.pressButton('Restore purchases');

  await expect(page.getByText('No subscription found')).toBeVisible();
  await app.captureState('paywall-nothing-to-restore');
});

test('second book, with a long title to replace', async ({app, page}) => {
  await app.launchApp({
    books: [
      {title: 'The Life and Strange Surprising Adventures of Robinson Crusoe'},
    ],
  });
  await app.pressButton('Books');
  await app.pressButton('Add a book');
  await page.getByRole('button', {name: 'Type it in yourself'}).click();
  await page.getByLabel('Title', {exact: true}).fill('Emma');

  await app.pressButton('Save book');

  await expect(page.getByText('Room for every book')).toBeVisible();
  await app.captureState('paywall-add-book');
});
