import {render, screen} from '@testing-library/react-native';
import SignInButton from './SignInButton';

test.each([
  ['apple', 'Continue with Apple'],
  ['google', 'Continue with Google'],
])('labels the %s button "%s"', (provider, name) => {
  render(<SignInButton provider={provider} />);

  expect(screen.getByRole('button', {name})).toBeOnTheScreen();
});
