import {act, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import AppToast from './AppToast';
import showToast from './showToast';

jest.useFakeTimers();

const renderToast = message => {
  render(<AppToast />);
  act(() => showToast({type: 'success', message}));
};

test('shows the message', () => {
  renderToast('+2 min');

  expect(screen.getByText('+2 min')).toBeOnTheScreen();
});

test('announces the message to screen readers', () => {
  renderToast('Book saved');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Book saved',
  );
});

test('hides an expired message from screen readers', () => {
  renderToast('+2 min');

  act(() => jest.advanceTimersByTime(2500));

  expect(screen.queryByText('+2 min')).not.toBeOnTheScreen();
});
