import {screen} from '@testing-library/react-native';
import {openAddBook, searchBooks} from '../support/bookSteps';
import {deleteLatestPage, renderProgress} from '../support/progressSteps';
import {earnSamplePage} from '../support/readingSteps';
import renderApp from '../support/renderApp';

test('check 10: reaching the goal of 10 after 10 pages yesterday makes the streak 2', async () => {
  const app = await renderApp({dailyPageCounts: [10, 9]});
  expect(screen.getByLabelText('Streak: 1 day')).toBeVisible();

  await earnSamplePage(app);
  await app.pressButton('Progress');

  expect(screen.getByLabelText('Current streak: 2 days')).toBeVisible();
});

test('check 11: deleting a credited page lowers a balance of 4:00 to 2:00', async () => {
  const app = await renderProgress({dailyPageCounts: [2]});

  await deleteLatestPage(app);
  await app.pressButton('Back');

  expect(screen.getByText('2:00')).toBeVisible();
  expect(app.phone.enforcer.getAvailableSeconds()).toBe(120);
});

test('check 12: an offline title search shows a message, and manual entry saves the book', async () => {
  const app = await renderApp({
    books: [],
    beforeLaunch: phone => phone.network.setState({isOnline: false}),
  });
  await openAddBook(app);

  await searchBooks(app, 'Jane Eyre');
  expect(screen.getByText("You're offline")).toBeVisible();
  await app.pressButton('Save book');

  expect(screen.getByRole('radio', {name: /Jane Eyre/})).toBeChecked();
});
