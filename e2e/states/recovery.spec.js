const {expect, test} = require('../support/test');

test('unreadable database', async ({app, page}) => {
  await app.launchApp({dailyPageCounts: [6]});

  await app.runOnPhone(phone => {
    phone.database.setState({isUnreadable: true});
    phone.apps.restartFoxleaf();
  });

  await expect(page.getByText('Your last balance was 12:00')).toBeVisible();
  await app.captureState('recovery-database');
});

test('render error', async ({app, page}) => {
  await app.launchApp();

  await app.runOnPhone(phone => {
    phone.services.linking.subscribe = null;
    phone.apps.restartFoxleaf();
  });

  await expect(page.getByText('Foxleaf lost its place')).toBeVisible();
  await app.captureState('recovery-crash');
});
