import {screen} from '@testing-library/react-native';
import {fillField, readBooks} from '../../../__tests__/support/bookSteps';
import renderApp from '../../../__tests__/support/renderApp';

let app;

beforeEach(async () => {
  app = await renderApp({dailyPageCounts: [2]});
  await app.pressButton('Books');
  await app.pressButton('Edit Treasure Island');
});

const deleteOpenBook = async () => {
  await app.pressButton(/Delete book/);
  await app.pressButton('Delete');
};

test('shows a saved title in the list', async () => {
  fillField('Title', 'Kidnapped');

  await app.pressButton('Save');

  expect(screen.getByRole('radio', {name: /Kidnapped/})).toBeVisible();
});

test('keeps the typed title when saving fails', async () => {
  fillField('Title', 'Kidnapped');
  app.phone.database.setState({isDiskFull: true});

  await app.pressButton('Save');

  expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Kidnapped');
});

test('leaves the book unchanged when an edit is discarded', async () => {
  fillField('Title', 'Kidnapped');

  await app.pressButton('Back');
  await app.pressButton('Discard changes');

  expect(screen.getByRole('radio', {name: /Treasure Island/})).toBeVisible();
});

test('says before deleting that earned minutes are kept', async () => {
  await app.pressButton(/Delete book/);

  expect(screen.getByText(/You keep the minutes you earned/)).toBeVisible();
  expect(readBooks(app)).toHaveLength(1);
});

test('returns to the list after deleting, even with an unsaved edit', async () => {
  fillField('Title', 'Kidnapped');

  await deleteOpenBook();

  expect(screen.getByText("Add the book you're reading.")).toBeVisible();
});

test('keeps the balance after deleting', async () => {
  await deleteOpenBook();

  await app.pressButton('Back');

  expect(screen.getByText('4:00')).toBeVisible();
});

test("keeps a deleted book's pages in the history", async () => {
  await deleteOpenBook();

  await app.pressButton('Back');
  await app.pressButton('Progress');

  expect(screen.getAllByText('Treasure Island')).toHaveLength(2);
});

test('shows a failed deletion in the confirmation', async () => {
  app.phone.database.setState({isDiskFull: true});

  await deleteOpenBook();

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't save that/);
  expect(screen.getByText('Delete this book?')).toBeVisible();
});
