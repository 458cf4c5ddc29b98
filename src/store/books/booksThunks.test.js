import {secondsInYear} from 'date-fns/constants';
import createTestApp from '../../../__tests__/support/createTestApp';
import {
  selectBooks,
  selectCurrentBook,
  selectScannableBooks,
} from './booksSelectors';
import {addBook, changeCurrentBook, deleteBook} from './booksThunks';

const getTitles = books => books.map(book => book.title);

const createLapsedApp = async () => {
  const app = await createTestApp({
    isPremium: true,
    books: [{title: 'Earlier'}, {title: 'Latest'}],
  });
  app.phone.advanceTime(2 * secondsInYear);
  await app.resumeApp();
  return app;
};

test.each([
  ['200 characters', 'x'.repeat(200)],
  ['200 emoji', '👨‍👩‍👧'.repeat(200)],
  [
    'quotes, a percent sign and markup',
    `100% "O'Brien" <b>&amp;</b>'); DROP TABLE books; --`,
  ],
])('stores a title of %s unchanged', async (name, title) => {
  const app = await createTestApp({books: []});

  await app.dispatch(addBook({title}));

  expect(app.select(selectCurrentBook).title).toBe(title);
});

test('normalizes the spacing and accents of pasted text', async () => {
  const app = await createTestApp({books: []});

  await app.dispatch(
    addBook({title: ' Les\u00a0 Mise\u0301rables\n', author: '  '}),
  );

  expect(app.select(selectCurrentBook)).toMatchObject({
    title: 'Les Mis\u00e9rables',
    author: null,
  });
});

test.each([
  ['titleRequired', {title: ' \n'}],
  ['titleTooLong', {title: 'x'.repeat(201)}],
  ['authorTooLong', {title: 'Emma', author: 'x'.repeat(201)}],
])('refuses a book with %s', async (expectedCode, book) => {
  const app = await createTestApp({books: []});

  await expect(app.dispatch(addBook(book))).rejects.toHaveProperty(
    'code',
    expectedCode,
  );
});

test('refuses a second book without premium', async () => {
  const app = await createTestApp();

  await expect(app.dispatch(addBook({title: 'Emma'}))).rejects.toHaveProperty(
    'code',
    'premiumRequired',
  );
});

test('does not count a deleted book toward the free limit', async () => {
  const app = await createTestApp();
  await app.dispatch(deleteBook(app.select(selectCurrentBook).id));

  await app.dispatch(addBook({title: 'Emma'}));

  expect(getTitles(app.select(selectBooks))).toEqual(['Emma']);
});

test('replaces the current book without premium', async () => {
  const app = await createTestApp();
  const replacedBookId = app.select(selectCurrentBook).id;

  await app.dispatch(addBook({title: 'Emma'}, {replacedBookId}));

  expect(getTitles(app.select(selectBooks))).toEqual(['Emma']);
});

test('keeps every book visible after premium lapses', async () => {
  const app = await createLapsedApp();

  expect(getTitles(app.select(selectBooks))).toEqual(['Latest', 'Earlier']);
});

test('keeps the latest book scannable after premium lapses', async () => {
  const app = await createLapsedApp();

  expect(getTitles(app.select(selectScannableBooks))).toEqual(['Latest']);
});

test('refuses to switch books after premium lapses', async () => {
  const app = await createLapsedApp();
  const earlierBook = app.select(selectBooks)[1];

  await expect(
    app.dispatch(changeCurrentBook(earlierBook.id)),
  ).rejects.toHaveProperty('code', 'premiumRequired');
});
