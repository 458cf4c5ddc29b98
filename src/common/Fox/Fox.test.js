import {render, screen} from '@testing-library/react-native';
import Fox from './Fox';

describe.each(['idle', 'happy', 'sleeping'])('when %s', mood => {
  test.each([0, 1, 2, 3, 4, 5])('stage %d is a labelled image', stage => {
    render(<Fox stage={stage} mood={mood} aria-label="Juniper" />);

    expect(screen.getByRole('img', {name: 'Juniper'})).toBeOnTheScreen();
  });
});

test('is hidden from screen readers without a label', () => {
  render(<Fox stage={2} />);

  expect(screen.queryByRole('img')).not.toBeOnTheScreen();
});
