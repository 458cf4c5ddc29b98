// Steps through Progress. `app` is the result of renderApp.
import {screen} from '@testing-library/react-native';
import renderApp from './renderApp';

/** Renders the app with the `options` of renderApp, and opens Progress. */
export const renderProgress = async options => {
  const app = await renderApp(options);
  await app.pressButton('Progress');
  return app;
};

export const getHistoryRows = () =>
  screen.getAllByRole('button', {name: /minutes earned$/});

export const deleteLatestPage = async app => {
  await app.press(getHistoryRows()[0]);
  await app.pressButton('Delete page');
};
