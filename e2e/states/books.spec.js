const {expect, test} = require('../support/test');

const QUERY_LABEL = 'Title, author or ISBN';
const LONG_TITLE =
  'The "Life" & 100% Strange <b>Surprising</b> Adventures of Robinson Crusoe, of York, Mariner, Who Lived Eight and Twenty Years All Alone in an Uninhabited Island on the Coast of America, Near Oroonoque';
const BOOKS = [
  {title: 'Frankenstein', author: 'Mary Shelley'},
  {title: 'Pride and Prejudice', author: 'Jane Austen'},
  {title: 'Treasure Island', author: 'R. L. Stevenson', isbn: '9780141321004'},
];

const openBooks = async (app, options) => {
  await app.launchApp(options);
  await app.pressButton('Books');
};

const openAddBook = async (app, options = {books: []}) => {
  await openBooks(app, options);
  await app.pressButton('Add a book');
};

const fillField = (page, label, text) =>
  page.getByLabel(label, {exact: true}).fill(text);

test('first book', async ({app, page}) => {
  await openBooks(app, {books: []});
  await app.captureState('books-empty');

  await app.pressButton('Add a book');
  await app.captureState('add-book');

  await fillField(page, QUERY_LABEL, 'the');
  await expect(page.getByText('3 books found')).toBeVisible();
  await app.captureState('add-book-results');

  await app.pressButton('Add The Time Machine by H. G. Wells');
  await expect(page.getByText('Reading now')).toBeVisible();
  await app.captureState('books-free-limit');
});

test('manual entry', async ({app, page}) => {
  await openAddBook(app);
  await app.pressButton(/Type it in yourself/);
  await app.pressButton('Save book');
  await app.captureState('add-book-title-required');

  await fillField(page, 'Title', `${LONG_TITLE} River`);
  await app.captureState('add-book-title-too-long');

  await app.pressButton('Back');
  await app.captureState('add-book-discard');
});

test('ISBN problems', async ({app, page}) => {
  await openAddBook(app, {books: BOOKS.slice(-1)});
  await fillField(page, QUERY_LABEL, '978-0-14-143951-9');
  await app.captureState('add-book-wrong-check-digit');

  await fillField(page, QUERY_LABEL, '0-8044-2957-x');
  await expect(page.getByText("Couldn't find that book")).toBeVisible();
  await app.captureState('add-book-not-found');

  await fillField(page, QUERY_LABEL, 'island');
  await expect(page.getByText('Added')).toBeVisible();
  await app.captureState('add-book-already-added');
});

test('lookup problems', async ({app, page}) => {
  await openAddBook(app);
  await app.runOnPhone(phone =>
    phone.network.setState({isServerReachable: false}),
  );
  await fillField(page, QUERY_LABEL, 'Middlemarch');
  await expect(page.getByText("Couldn't search right now")).toBeVisible();
  await app.captureState('add-book-failed');

  await app.runOnPhone(phone => phone.network.setState({isOnline: false}));
  await app.captureState('add-book-offline');

  await app.runOnPhone(phone => {
    phone.services.bookLookup.searchByTitle = () => new Promise(() => {});
    phone.network.setState({isOnline: true});
  });
  await expect(page.getByLabel('Loading')).toBeVisible();
  await app.captureState('add-book-loading');
});

test('ISBN scan', async ({app, page}) => {
  await openAddBook(app);
  await app.runOnPhone(phone => phone.camera.selectSamplePage('back-cover'));
  await app.pressButton(/Scan the ISBN/);
  await app.captureState('isbn-scan');

  await app.runOnPhone(phone => phone.camera.selectSamplePage('title-page'));
  await app.pressButton('Take photo');
  await expect(page.getByText("Couldn't find an ISBN")).toBeVisible();
  await app.captureState('isbn-scan-not-found');
});

test('several books', async ({app}) => {
  await openBooks(app, {isPremium: true, books: BOOKS, dailyPageCounts: [56]});
  await app.captureState('books');

  await app.pressButton('Edit Treasure Island');
  await app.captureState('edit-book');

  await app.pressButton('Delete book');
  await app.captureState('edit-book-delete');
});

test('lapsed premium and a long title', async ({app, page}) => {
  await openBooks(app, {
    isPremium: true,
    books: [BOOKS[0], {title: LONG_TITLE, author: LONG_TITLE}],
  });
  await app.runOnPhone(phone => phone.advanceTime(400 * 24 * 60 * 60));
  await expect(page.getByText('Needs Premium')).toBeVisible();
  await app.captureState('books-locked-long-title');

  await app.pressButton(`Edit ${LONG_TITLE}`);
  await app.pressButton('Delete book');
  await app.captureState('edit-book-delete-long-title');
});
