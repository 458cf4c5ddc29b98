import {screen} from '@testing-library/react-native';
import {openScan, takePhoto} from '../../../__tests__/support/readingSteps';
import renderApp from '../../../__tests__/support/renderApp';

const BACK_COVER_TEXT = 'Paperback edition ISBN 978-0-14-143951-8';

const photographCover = async coverText => {
  const app = await renderApp({books: []});
  await openScan(app);
  await app.pressButton(/Scan the ISBN/);
  app.phone.camera.showText(coverText);
  await takePhoto(app);
  return app;
};

test('shows the book that has the photographed ISBN', async () => {
  await photographCover(BACK_COVER_TEXT);

  expect(await screen.findByText('Pride and Prejudice')).toBeVisible();
});

test('still continues to Scan after the photographed book is added', async () => {
  const app = await photographCover(BACK_COVER_TEXT);

  await app.pressButton(/^Add Pride and Prejudice/);

  expect(
    screen.getByRole('button', {name: 'Book: Pride and Prejudice'}),
  ).toBeVisible();
});

test('rejects a photo with no ISBN', async () => {
  await photographCover('Paperback edition');

  expect(screen.getByText("Couldn't find an ISBN")).toBeVisible();
});

test('deletes a rejected photo', async () => {
  const app = await photographCover('Paperback edition');

  expect(app.phone.camera.getStoredPhotoCount()).toBe(0);
});
