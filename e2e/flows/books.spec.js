const {expect, test} = require('../support/test');

test.beforeEach(async ({app}) => {
  await app.launchApp({books: []});
  await app.pressButton('Books');
  await app.pressButton('Add a book');
});

test('check 12: an offline title search shows a message, and manual entry saves the book', async ({
  app,
  page,
}) => {
  await app.runOnPhone(phone => phone.network.setState({isOnline: false}));

  await page.getByLabel('Title, author or ISBN').pressSequentially('Jane Eyre');
  await expect(page.getByText("You're offline")).toBeVisible();
  await app.pressButton('Save book');

  await expect(page.getByRole('radio', {name: 'Jane Eyre'})).toBeChecked();
});

test('adds a book from a photo of its back cover', async ({app, page}) => {
  await app.runOnPhone(phone => phone.camera.selectSamplePage('back-cover'));

  await app.pressButton(/Scan the ISBN/);
  await app.pressButton('Take photo');
  await app.pressButton('Add Pride and Prejudice by Jane Austen');

  await expect(
    page.getByRole('radio', {name: 'Pride and Prejudice'}),
  ).toBeChecked();
});
