import {render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import TextField from './TextField';

test('hides the hint while there is an error', () => {
  render(<TextField label="Name" value="" hint="Any name" error="Too short" />);

  expect(screen.queryByText('Any name')).not.toBeOnTheScreen();
});

test('announces an error to screen readers', () => {
  render(<TextField label="Name" value="" error="Enter a name" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Enter a name',
  );
});
