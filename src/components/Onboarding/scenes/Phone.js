import {G, Path, Rect} from 'react-native-svg';
import {foxColors} from 'theme/palette';

const HEART = 'M0 9C-16 -2 -6 -13 0 -5C6 -13 16 -2 0 9Z';
const PLAY = 'M-5 -8L9 0L-5 8Z';
const BUBBLE =
  'M-5 -8H5Q9 -8 9 -4V1Q9 5 5 5H0L-6 10V5Q-9 4 -9 1V-4Q-9 -8 -5 -8Z';
const BOLT = 'M3 -10L-7 2H-1L-3 10L7 -2H1Z';
const GEM = 'M-5 -7H5L10 -1L0 9L-10 -1Z';
const NOTE = 'M0 -9H8V-4H3V4A5 5 0 1 1 0 -0.5Z';

const APP_ICONS = [
  {x: -21, y: -42, color: foxColors.fur, path: HEART},
  {x: 21, y: -42, color: foxColors.blue, path: BUBBLE},
  {x: -21, y: 0, color: foxColors.greenLight, path: NOTE},
  {x: 21, y: 0, color: foxColors.tail, path: PLAY},
  {x: -21, y: 42, color: foxColors.blue, path: GEM},
  {x: 21, y: 42, color: foxColors.goldShade, path: BOLT},
];

/** A phone of 104 by 176 units, centred on the origin of `transform`. */
const Phone = ({transform, children}) => (
  <G transform={transform}>
    <Rect
      x={-52}
      y={-88}
      width={104}
      height={176}
      rx={20}
      fill={foxColors.brown}
    />
    <Rect
      x={-47}
      y={-83}
      width={94}
      height={166}
      rx={15}
      fill={foxColors.cream}
    />
    <Rect
      x={-13}
      y={-77}
      width={26}
      height={7}
      rx={3.5}
      fill={foxColors.brown}
    />
    <Rect
      x={-16}
      y={73}
      width={32}
      height={3}
      rx={1.5}
      fill={foxColors.cheek}
    />
    {APP_ICONS.map(({x, y, color, path}) => (
      <G key={path} transform={`translate(${x} ${y})`}>
        <Rect x={-16} y={-16} width={32} height={32} rx={9} fill={color} />
        <Path d={path} fill={foxColors.white} />
      </G>
    ))}
    {children}
  </G>
);

export default Phone;
