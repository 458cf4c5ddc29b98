import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import ErrorBoundary from './ErrorBoundary';

test('renders the children again when the user retries after a render error', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  const Content = () => {
    if (shouldThrow) {
      throw new Error('Simulated render error');
    }
    return <Text>Recovered</Text>;
  };
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(screen.getByText('Recovered')).toBeVisible();
});
