// Steps through Books and Add Book. `app` is the result of renderApp.
import {fireEvent, screen} from '@testing-library/react-native';
import {SEARCH_DEBOUNCE_MS} from 'components/AddBook/useBookSearch';

export const QUERY_LABEL = 'Title, author or ISBN';

/** Starts on Home. */
export const openAddBook = async app => {
  await app.pressButton('Books');
  await app.pressButton('Add a book');
};

export const fillField = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

export const searchBooks = async (app, query) => {
  fillField(QUERY_LABEL, query);
  await app.flushUpdates(SEARCH_DEBOUNCE_MS);
};

/** Starts on Add Book. */
export const addBookManually = async (app, title) => {
  await app.pressButton(/Type it in yourself/);
  fillField('Title', title);
  await app.pressButton('Save book');
};

/** Returns the undeleted books, the current one first. */
export const readBooks = app =>
  app.phone.database.queryRows(
    `SELECT title, author, isbn FROM books
     WHERE deleted_at IS NULL ORDER BY last_use_number DESC`,
  );
