import {StyleSheet, View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import useTheme from 'theme/useTheme';

// The view box is centred on x = 0 and wider than any phone, so only its sides are cropped.
const VIEW_BOX = '-400 0 800 172';
const STAR_PATH = 'M0-6Q1-1 6 0Q1 1 0 6Q-1 1-6 0Q-1-1 0-6Z';
const TREE_PATH = 'M0-64L13-40H7L19-20H11L24 2V20H-24V2L-11-20H-19L-7-40H-13Z';
const MOON_PATH = 'M-128 14A16 16 0 1 0-112 36A14 14 0 0 1-128 14Z';
const HILL_PATH = 'M-400 120Q-200 104 0 140Q200 104 400 120V171H-400Z';
const GROUND_PATH =
  'M-400 170H-290Q-200 170-130 159T0 148T130 159T290 170H400V174H-400Z';

// Each entry is [x, y, scale].
const STARS = [
  [-240, 34, 1],
  [-172, 48, 0.6],
  [-104, 66, 0.8],
  [-78, 16, 0.6],
  [88, 22, 1],
  [120, 62, 0.6],
  [164, 30, 0.8],
  [232, 44, 0.7],
];
const FAR_TREES = [
  [-252, 124, 0.7],
  [-190, 122, 0.8],
  [-132, 126, 0.65],
  [138, 126, 0.7],
  [198, 122, 0.85],
  [258, 124, 0.6],
];
const NEAR_TREES = [
  [-222, 152, 0.9],
  [-162, 146, 1.1],
  [-112, 148, 0.62],
  [116, 148, 0.58],
  [168, 146, 1.2],
  [230, 152, 0.85],
];

const RepeatedShape = ({path, placements, fill}) =>
  placements.map(([x, y, scale]) => (
    <Path
      key={x}
      d={path}
      fill={fill}
      transform={`translate(${x} ${y}) scale(${scale})`}
    />
  ));

const ForestScene = () => {
  const {colors} = useTheme();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={VIEW_BOX}
        preserveAspectRatio="xMidYMax slice">
        <Defs>
          <LinearGradient id="paywallSky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.heroUnlockedTop} />
            <Stop offset="0.8" stopColor={colors.heroUnlockedBottom} />
          </LinearGradient>
        </Defs>
        <Rect x={-400} width={800} height={171} fill="url(#paywallSky)" />
        <Circle cy={104} r={102} fill={colors.heroGlow} opacity={0.5} />
        <Circle cy={104} r={80} fill={colors.heroGlow} />
        <Path d={MOON_PATH} fill={colors.gold} />
        <RepeatedShape
          path={STAR_PATH}
          placements={STARS}
          fill={colors.heroStar}
        />
        <RepeatedShape
          path={TREE_PATH}
          placements={FAR_TREES}
          fill={colors.heroHillFar}
        />
        <Path d={HILL_PATH} fill={colors.heroHillFar} />
        <RepeatedShape
          path={TREE_PATH}
          placements={NEAR_TREES}
          fill={colors.heroHillNear}
        />
        <Path d={GROUND_PATH} fill={colors.background} />
      </Svg>
    </View>
  );
};

export default ForestScene;
