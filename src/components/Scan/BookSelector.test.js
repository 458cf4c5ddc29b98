import {screen} from '@testing-library/react-native';
import {ROUTE_ADD_BOOK, ROUTE_PAYWALL} from 'navigation/routes';
import getCurrentRoute from '../../../__tests__/support/getCurrentRoute';
import {
  answerCorrectly,
  openScan,
  takePhoto,
} from '../../../__tests__/support/readingSteps';
import renderApp from '../../../__tests__/support/renderApp';

const renderBookSheet = async () => {
  const app = await renderApp({
    isPremium: true,
    books: [{title: 'Middlemarch'}, {title: 'Emma'}],
  });
  await openScan(app);
  await app.pressButton(/^Book: /);
  return app;
};

const getBookRow = title =>
  screen.getByRole('radio', {name: new RegExp(title)});

const expirePremium = ({phone, changePhone}) =>
  changePhone(() => phone.advanceTime(400 * 86400));

test('selects the current book by default', async () => {
  await renderBookSheet();

  expect(getBookRow('Emma')).toBeChecked();
});

test('credits the page to the chosen book', async () => {
  const app = await renderBookSheet();

  await app.press(getBookRow('Middlemarch'));
  await takePhoto(app);
  await answerCorrectly(app);

  expect(
    screen.getByLabelText('Current book: Middlemarch, 1 page'),
  ).toBeVisible();
});

test('opens the Paywall for a book that needs premium', async () => {
  const app = await renderBookSheet();
  await expirePremium(app);

  await app.press(getBookRow('Middlemarch'));

  expect(getCurrentRoute()).toMatchObject({
    name: ROUTE_PAYWALL,
    params: {reason: 'books'},
  });
});

test('opens Add Book', async () => {
  const {pressButton} = await renderBookSheet();

  await pressButton('Add a book');

  expect(getCurrentRoute().name).toBe(ROUTE_ADD_BOOK);
});
