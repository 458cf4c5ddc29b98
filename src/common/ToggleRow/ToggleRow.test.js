import {render, screen, userEvent} from '@testing-library/react-native';
import ToggleRow from './ToggleRow';

test.each([true, false])('requests the opposite of %s', async value => {
  const onValueChange = jest.fn();
  render(
    <ToggleRow
      title="Strict Mode"
      value={value}
      onValueChange={onValueChange}
    />,
  );

  await userEvent.press(screen.getByRole('switch', {checked: value}));

  expect(onValueChange).toHaveBeenCalledWith(!value);
});
