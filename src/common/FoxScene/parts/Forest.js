import {G, Path} from 'react-native-svg';
import useTheme from 'theme/useTheme';

const TREE_PATH = 'M0 -60L12 -38H6L18 -18H10L23 4H-23L-10 -18H-18L-6 -38H-12Z';
const TREES = [
  {x: -120, scale: 1.1},
  {x: -62, scale: 0.8},
  {x: -26, scale: 1.3},
  {x: 12, scale: 1.15},
  {x: 338, scale: 1.45},
  {x: 380, scale: 0.8},
  {x: 424, scale: 1.3},
  {x: 480, scale: 0.9},
];

const Forest = () => {
  const {colors} = useTheme();

  return (
    <>
      <G fill={colors.heroHillFar}>
        {TREES.map(({x, scale}) => (
          <Path
            key={x}
            d={TREE_PATH}
            transform={`translate(${x} 204) scale(${scale})`}
          />
        ))}
        <Path d="M-800 200L-160 190Q-10 168 130 190T500 184L1150 200V240H-800Z" />
      </G>
      <Path
        d="M-800 224H-140Q175 192 490 224H1150V240H-800Z"
        fill={colors.heroHillNear}
      />
    </>
  );
};

export default Forest;
