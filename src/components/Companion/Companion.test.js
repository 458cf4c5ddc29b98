import {screen} from '@testing-library/react-native';
import renderApp from '../../../__tests__/support/renderApp';

const openCompanion = async options => {
  const app = await renderApp(options);
  await app.pressButton(/^Juniper/);
  return app;
};

const typeName = async (app, name) => {
  await app.pressButton('Rename your fox');
  await app.user.paste(screen.getByLabelText("Fox's name"), name);
};

test('lists the six stages and marks the current one', async () => {
  await openCompanion({dailyPageCounts: [12]});

  expect(
    screen.getAllByRole('img').map(card => card.props['aria-label']),
  ).toEqual([
    'Dreamer, 0 pages, reached',
    'Kit, 10 pages, current stage',
    'Reader, 50 pages, still to come',
    'Explorer, 150 pages, still to come',
    'Scholar, 400 pages, still to come',
    'Sage, 1,000 pages, still to come',
  ]);
});

test('shows the pages left to the next stage', async () => {
  await openCompanion({dailyPageCounts: [12]});

  expect(screen.getByText('38 more to Reader')).toBeVisible();
});

test('saves a name of 20 characters that includes emoji', async () => {
  const name = 'Wilhelmina Woodman🦊👩‍👩‍👧';
  const app = await openCompanion();
  await typeName(app, name);

  await app.pressButton('Save');

  expect(screen.getByRole('heading', {name})).toBeVisible();
});

test.each([
  ['  ', 'Give your fox a name.'],
  ['a'.repeat(21), 'Keep the name to 20 characters.'],
])('rejects the name %j', async (name, expectedMessage) => {
  const app = await openCompanion();
  await typeName(app, name);

  await app.pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('keeps an unsaved name when the sheet is reopened', async () => {
  const app = await openCompanion();
  await typeName(app, 'Maple');

  await app.pressButton('Close');
  await app.pressButton('Rename your fox');

  expect(screen.getByLabelText("Fox's name")).toHaveDisplayValue('Maple');
});
