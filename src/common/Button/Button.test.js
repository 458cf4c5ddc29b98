import {render, screen, userEvent} from '@testing-library/react-native';
import Button from './Button';

test('calls onPress when pressed', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" icon="check" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', {name: 'Save'}));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([{isLoading: true}, {disabled: true}])(
  'ignores a press with %j',
  async props => {
    const onPress = jest.fn();
    render(<Button label="Save" onPress={onPress} {...props} />);

    await userEvent.press(screen.getByRole('button', {name: 'Save'}));

    expect(onPress).not.toHaveBeenCalled();
  },
);
