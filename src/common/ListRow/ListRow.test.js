import {FlashList} from '@shopify/flash-list';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import ListRow from './ListRow';

jest.useFakeTimers();

test('is pressable inside a FlashList', () => {
  const onSelect = jest.fn();
  render(
    <FlashList
      data={['Emma', 'Dune']}
      renderItem={({item}) => (
        <ListRow title={item} onPress={() => onSelect(item)} />
      )}
    />,
  );
  act(() => jest.runOnlyPendingTimers());

  fireEvent.press(screen.getByRole('button', {name: 'Dune'}));

  expect(onSelect).toHaveBeenCalledWith('Dune');
});

test('is not a button without onPress', () => {
  render(<ListRow title="Version" value="1.0" />);

  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});
