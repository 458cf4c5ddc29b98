import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import FoxScene from 'common/FoxScene/FoxScene';
import Glow from 'common/FoxScene/parts/Glow';
import Stars from 'common/FoxScene/parts/Stars';
import Sky from 'common/FoxScene/Sky';
import {TextHeading} from 'common/Text/Text';
import strings from 'localization/strings';
import useTheme from 'theme/useTheme';
import styles from './styles';

const VIEW_BOX = {width: 390, height: 300};
const FOX = {stage: 3, x: 50, y: 12, size: 290};
const STARS = [
  {x: 38, y: 44, radius: 7},
  {x: 84, y: 10, radius: 4},
  {x: 14, y: 126, radius: 4},
  {x: 336, y: 24, radius: 6},
  {x: 372, y: 92, radius: 4},
  {x: -70, y: 80, radius: 8},
  {x: -150, y: 170, radius: 6},
  {x: 450, y: 160, radius: 7},
  {x: 530, y: 50, radius: 8},
];

const Hill = () => {
  const {colors} = useTheme();

  return (
    <View style={styles.hill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 10"
        preserveAspectRatio="none">
        <Path d="M0 10V9Q50 -9 100 9V10Z" fill={colors.background} />
      </Svg>
    </View>
  );
};

const WelcomeHero = () => (
  <View style={styles.hero}>
    <Sky />
    <TextHeading
      color="onHero"
      align="center"
      maxFontSizeMultiplier={1.5}
      style={styles.appName}>
      {strings.common.appName}
    </TextHeading>
    <View style={styles.scene}>
      <FoxScene viewBox={VIEW_BOX} fox={FOX} ground={<Hill />}>
        <Glow x={195} y={172} radius={168} />
        <Stars stars={STARS} />
      </FoxScene>
    </View>
  </View>
);

export default WelcomeHero;
