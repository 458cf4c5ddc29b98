import {screen} from '@testing-library/react-native';
import {
  addBookManually,
  fillField,
  openAddBook,
  readBooks,
  searchBooks,
} from '../../../__tests__/support/bookSteps';
import {openScan} from '../../../__tests__/support/readingSteps';
import renderApp from '../../../__tests__/support/renderApp';

const readTitles = app => readBooks(app).map(book => book.title);

test('continues to Scan after saving when Scan asked for a book', async () => {
  const app = await renderApp({books: []});
  await openScan(app);

  await addBookManually(app, 'Emma');

  expect(screen.getByRole('button', {name: 'Book: Emma'})).toBeVisible();
});

describe('manual entry', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({books: []});
    await openAddBook(app);
  });

  test('saves the title and author without surrounding spaces', async () => {
    await app.pressButton(/Type it in yourself/);
    fillField('Title', '  Emma ');
    fillField('Author (optional)', 'Jane  Austen ');

    await app.pressButton('Save book');

    expect(readBooks(app)).toEqual([
      {title: 'Emma', author: 'Jane Austen', isbn: null},
    ]);
  });

  test('rejects a blank title', async () => {
    await addBookManually(app, '   ');

    expect(screen.getByText("Enter the book's title.")).toBeVisible();
    expect(readBooks(app)).toEqual([]);
  });

  test('rejects a title of 201 characters and keeps it in the field', async () => {
    await addBookManually(app, 'a'.repeat(201));

    expect(screen.getByText('Keep the title to 200 characters.')).toBeVisible();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('a'.repeat(201));
  });

  test('counts an emoji as one of the 200 characters', async () => {
    const title = `${'a'.repeat(199)}👩‍👩‍👧`;

    await addBookManually(app, title);

    expect(readTitles(app)).toEqual([title]);
  });

  test('starts from the searched title', async () => {
    await searchBooks(app, 'Island');

    await app.pressButton(/Type it in yourself/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Island');
  });

  test('keeps typed text when the user declines to discard it', async () => {
    await app.pressButton(/Type it in yourself/);
    fillField('Title', 'Emma');

    await app.pressButton('Back');
    await app.pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Emma');
  });

  test('leaves without a question when nothing was typed', async () => {
    await app.pressButton(/Type it in yourself/);

    await app.pressButton('Back');

    expect(screen.queryByLabelText('Title')).toBeNull();
  });
});

describe('a second book without premium', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp();
    await openAddBook(app);
    await addBookManually(app, 'Emma');
  });

  test('opens the Paywall', () => {
    expect(screen.getByText('Room for every book')).toBeVisible();
  });

  test('is saved after a purchase', async () => {
    await app.pressButton('Subscribe');

    expect(readTitles(app)).toEqual(['Emma', 'Treasure Island']);
  });

  test('can replace the current book', async () => {
    await app.pressButton('Replace Treasure Island instead');

    expect(readTitles(app)).toEqual(['Emma']);
  });

  test('stays in the form, unsaved, when the Paywall is closed', async () => {
    await app.pressButton('Close');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Emma');
    expect(readTitles(app)).toEqual(['Treasure Island']);
  });
});
