import {G, Rect} from 'react-native-svg';
import {foxColors} from 'theme/palette';

const SPINE_WIDTH = 9;

const BookStack = ({books}) =>
  books.map(({x, y, width, color}) => (
    <G key={y}>
      <Rect x={x} y={y} width={width} height={15} rx={4} fill={color} />
      <Rect
        x={x + SPINE_WIDTH}
        y={y + 3.5}
        width={width - SPINE_WIDTH}
        height={8}
        fill={foxColors.cream}
      />
    </G>
  ));

export default BookStack;
