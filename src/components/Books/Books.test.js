import {screen} from '@testing-library/react-native';
import {addBookManually, readBooks} from '../../../__tests__/support/bookSteps';
import renderApp from '../../../__tests__/support/renderApp';

const TWO_BOOKS = {isPremium: true, books: [{title: 'Emma'}, {title: 'Kim'}]};
const TWO_YEARS_SECONDS = 2 * 365 * 24 * 60 * 60;

const openBooks = async options => {
  const app = await renderApp(options);
  await app.pressButton('Books');
  return app;
};

const getCurrentRow = () => screen.getByRole('radio', {checked: true});
const getRow = name => screen.getByRole('radio', {name});

test('shows the empty state without books', async () => {
  await openBooks({books: []});

  expect(screen.getByText("Add the book you're reading.")).toBeVisible();
});

test('shows the pages logged for a book', async () => {
  await openBooks({dailyPageCounts: [2, 1]});

  expect(getCurrentRow()).toHaveTextContent(/3 pages logged/);
});

test('lists a new title with quotes, a percent sign and markup as typed', async () => {
  const title = `It's "100%s" <b>true</b> &amp; more`;
  const app = await openBooks({books: []});
  await app.pressButton('Add a book');

  await addBookManually(app, title);

  expect(getCurrentRow()).toHaveTextContent(title, {exact: false});
});

test('makes a tapped book the current one', async () => {
  const app = await openBooks(TWO_BOOKS);

  await app.press(getRow(/Emma/));

  expect(getCurrentRow()).toHaveTextContent(/Reading nowEmma/);
});

describe('after premium lapses', () => {
  const options = {
    ...TWO_BOOKS,
    beforeLaunch: phone => phone.advanceTime(TWO_YEARS_SECONDS),
  };

  test('locks every book but the current one', async () => {
    await openBooks(options);

    expect(getRow(/Needs Premium/)).toHaveTextContent(/Emma/);
  });

  test('opens the Paywall in place of switching to a locked book', async () => {
    const app = await openBooks(options);

    await app.press(getRow(/Emma/));

    expect(screen.getByText('Read all your books')).toBeVisible();
    expect(readBooks(app)[0].title).toBe('Kim');
  });
});
