import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Icon from 'common/Icon/Icon';
import useStyles from './styles';

const UPPER_STARS = [
  {size: 13, position: {top: 28, right: '12%'}},
  {size: 9, position: {top: 54, right: '23%'}},
  {size: 12, position: {top: 84, right: '4%'}},
];
const ALL_STARS = [
  ...UPPER_STARS,
  {size: 12, position: {bottom: 62, left: '10%'}},
  {size: 9, position: {bottom: 74, left: '34%'}},
];
const MIN_TALL_WINDOW_HEIGHT = 780;

const Stars = () => {
  const styles = useStyles();
  const {height, fontScale} = useWindowDimensions();
  // On a short card, or at a large text size, the caption covers the lower stars.
  const stars =
    height / fontScale >= MIN_TALL_WINDOW_HEIGHT ? ALL_STARS : UPPER_STARS;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {stars.map(({size, position}, index) => (
        <Icon
          key={index}
          name="star-four-points"
          size={size}
          color="heroStar"
          style={[styles.star, position]}
        />
      ))}
    </View>
  );
};

export default Stars;
