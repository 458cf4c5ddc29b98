import {Path} from 'react-native-svg';
import {foxColors} from 'theme/palette';
import Drawing from './Drawing';
import Layer from './Layer';

const DRIFT_DURATION_MS = 3600;
const DRIFT_KEYFRAMES = {
  '0%': {opacity: 0, transform: [{translateX: '-1%'}, {translateY: '3%'}]},
  '30%': {opacity: 1},
  '70%': {opacity: 1},
  '100%': {opacity: 0, transform: [{translateX: '2%'}, {translateY: '-4%'}]},
};

// Beside the right ear, in the head's coordinates.
const MARKS = [
  {x: 165, y: 60, size: 8},
  {x: 175, y: 39, size: 11},
  {x: 187, y: 14, size: 14},
].map((mark, index) => ({
  ...mark,
  animation: {
    animationName: DRIFT_KEYFRAMES,
    animationDuration: DRIFT_DURATION_MS,
    animationDelay: (index * DRIFT_DURATION_MS) / 8,
    animationFillMode: 'backwards',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
  },
}));

const SleepMarks = ({placement}) =>
  MARKS.map(({x, y, size, animation}) => (
    <Layer
      key={size}
      placement={placement}
      pivot={{x, y}}
      animation={animation}>
      <Drawing placement={placement}>
        <Path
          d={`M${x} ${y}h${size}l${-size} ${size}h${size}`}
          fill="none"
          stroke={foxColors.leaf}
          strokeWidth={3.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Drawing>
    </Layer>
  ));

export default SleepMarks;
