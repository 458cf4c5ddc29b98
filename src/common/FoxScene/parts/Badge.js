import {Circle, G, Path} from 'react-native-svg';
import {foxColors} from 'theme/palette';

const LOCK_BODY = 'M-6 -1H6V7H-6Z';
const SYMBOLS = {
  alert: {color: foxColors.gold, outline: 'M0 -8V2M0 8V8.1'},
  bell: {
    color: foxColors.gold,
    outline: 'M-1 9H1',
    solid: 'M-7 4L-5 1V-2A5 5 0 0 1 5 -2V1L7 4Z',
  },
  check: {color: foxColors.leaf, outline: 'M-7 0L-2 5L7 -5'},
  locked: {
    color: foxColors.gold,
    outline: 'M-4 -1V-4A4 4 0 0 1 4 -4V-1',
    solid: LOCK_BODY,
  },
  unlocked: {
    color: foxColors.leaf,
    outline: 'M-4 -1V-6A4 4 0 0 1 3.8 -7',
    solid: LOCK_BODY,
  },
};

/** A disc of radius 16 times `scale`, centred on `x`, `y`. */
const Badge = ({symbol, x, y, scale = 1}) => {
  const {color, outline, solid} = SYMBOLS[symbol];

  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Circle r={16} fill={color} />
      <G
        stroke={foxColors.brown}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round">
        <Path d={outline} fill="none" />
        {solid ? <Path d={solid} fill={foxColors.brown} /> : null}
      </G>
    </G>
  );
};

export default Badge;
