import {screen} from '@testing-library/react-native';
import renderApp from '../../../__tests__/support/renderApp';

test('shows locked apps and the earning rate at a zero balance', async () => {
  await renderApp();

  expect(screen.getByText('0:00')).toBeVisible();
  expect(screen.getByText('Apps locked')).toBeVisible();
  expect(screen.getByText('One page opens your apps for 2 min')).toBeVisible();
});
