import {screen} from '@testing-library/react-native';
import {
  fillField,
  openAddBook,
  QUERY_LABEL,
  readBooks,
  searchBooks,
} from '../../../__tests__/support/bookSteps';
import renderApp from '../../../__tests__/support/renderApp';
import {SEARCH_DEBOUNCE_MS} from './useBookSearch';

let app;
let searchByTitle;

beforeEach(async () => {
  app = await renderApp({books: []});
  searchByTitle = jest.spyOn(app.phone.services.bookLookup, 'searchByTitle');
  await openAddBook(app);
});

test('adds a search result with one tap', async () => {
  await searchBooks(app, 'eyre');

  await app.pressButton('Add Jane Eyre by Charlotte Brontë');

  expect(readBooks(app)).toEqual([
    {title: 'Jane Eyre', author: 'Charlotte Brontë', isbn: '9780141441146'},
  ]);
});

test('disables a result that is already in the list', async () => {
  await searchBooks(app, 'eyre');
  await app.pressButton(/^Add Jane Eyre/);
  await app.pressButton('Add a book');

  await searchBooks(app, 'eyre');

  expect(screen.getByRole('button', {name: /Jane Eyre/})).toBeDisabled();
});

test('finds a book by a hyphenated ISBN-10', async () => {
  await searchBooks(app, 'isbn 0-14-143951-3');

  expect(screen.getByText('Pride and Prejudice')).toBeVisible();
});

test('names a wrong check digit', async () => {
  await searchBooks(app, '9780141439519');

  expect(screen.getByRole('alert')).toHaveTextContent(/check digit/);
});

test('searches for 1984 as a title', async () => {
  await searchBooks(app, '1984');

  expect(searchByTitle.mock.calls).toEqual([['1984']]);
});

test('sends one request for keystrokes within the debounce interval', async () => {
  fillField(QUERY_LABEL, 'Ja');
  await app.flushUpdates(SEARCH_DEBOUNCE_MS - 1);

  await searchBooks(app, 'Jane');

  expect(searchByTitle.mock.calls).toEqual([['Jane']]);
});

test('ignores a response that arrives after a newer one', async () => {
  let resolveStaleRequest;
  searchByTitle.mockReturnValueOnce(
    new Promise(resolve => {
      resolveStaleRequest = resolve;
    }),
  );
  await searchBooks(app, 'emma');
  await searchBooks(app, 'eyre');

  await app.changePhone(() => resolveStaleRequest([{title: 'Emma'}]));

  expect(screen.getByText('Jane Eyre')).toBeVisible();
});

test('does not send a query of 201 characters', async () => {
  await searchBooks(app, 'a'.repeat(201));

  expect(searchByTitle).not.toHaveBeenCalled();
  expect(screen.getByText("That's too long to search for")).toBeVisible();
});

test('falls back to manual entry when nothing is found', async () => {
  await searchBooks(app, 'Middlemarch');

  expect(screen.getByText("Couldn't find that book")).toBeVisible();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Middlemarch');
});

test('falls back to manual entry after a timeout', async () => {
  app.phone.network.setState({isServerReachable: false});

  await searchBooks(app, 'Jane Eyre');

  expect(screen.getByText("Couldn't search right now")).toBeVisible();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Jane Eyre');
});

test('repeats a failed search on Retry', async () => {
  app.phone.network.setState({isServerReachable: false});
  await searchBooks(app, 'eyre');
  app.phone.network.setState({isServerReachable: true});

  await app.pressButton('Retry');
  await app.flushUpdates(SEARCH_DEBOUNCE_MS);

  expect(screen.getByText('Jane Eyre')).toBeVisible();
});

describe('results that arrive while the fallback form is in use', () => {
  beforeEach(async () => {
    await app.changePhone(() => app.phone.network.setState({isOnline: false}));
    await searchBooks(app, 'eyre');
    await app.user.paste(screen.getByLabelText('Author (optional)'), 'Char');
    await app.changePhone(() => app.phone.network.setState({isOnline: true}));
  });

  test('do not replace the form', () => {
    expect(screen.getByLabelText('Author (optional)')).toHaveDisplayValue(
      'Char',
    );
  });

  test('are shown on "Search instead"', async () => {
    await app.pressButton('Search instead');

    expect(screen.getByText('Jane Eyre')).toBeVisible();
  });
});

test('saves an unknown ISBN with the title typed for it', async () => {
  await searchBooks(app, '0-8044-2957-x');
  fillField('Title', 'Poems');

  await app.pressButton('Save book');

  expect(readBooks(app)).toEqual([
    {title: 'Poems', author: null, isbn: '9780804429573'},
  ]);
});
