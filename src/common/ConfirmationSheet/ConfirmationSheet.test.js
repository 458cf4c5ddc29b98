import {fireEvent, render, screen} from '@testing-library/react-native';
import ConfirmationSheet from './ConfirmationSheet';

const renderSheet = props => {
  const handlers = {onConfirm: jest.fn(), onCancel: jest.fn()};
  render(
    <ConfirmationSheet
      isVisible
      title="Delete this book?"
      confirmLabel="Delete"
      {...handlers}
      {...props}
    />,
  );
  return handlers;
};

const pressAndroidBack = () =>
  fireEvent(screen.getByText('Delete this book?'), 'requestClose');

test('confirms from the confirm button', () => {
  const {onConfirm} = renderSheet();

  fireEvent.press(screen.getByRole('button', {name: 'Delete'}));

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test("cancels on Android's back button", () => {
  const {onCancel} = renderSheet();

  pressAndroidBack();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('cannot be cancelled while loading', () => {
  const {onCancel} = renderSheet({isLoading: true});

  pressAndroidBack();

  expect(onCancel).not.toHaveBeenCalled();
});
