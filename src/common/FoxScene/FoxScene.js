import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import Fox from 'common/Fox/Fox';
import useStyles from './styles';

/**
 * Scales an SVG drawing (`children`) and the fox to fit the parent, anchored at
 * the bottom centre. `fox` is {x, y, size, stage, mood}, in `viewBox` units.
 * Shapes that extend past `viewBox` fill the remaining area. `ground` is an
 * unscaled layer between the drawing and the fox.
 */
const FoxScene = ({viewBox, fox, ground, children}) => {
  const styles = useStyles();
  const [{width, height}, setLayout] = useState({width: 0, height: 0});
  const scale = Math.min(width / viewBox.width, height / viewBox.height);
  const foxPosition = {
    left: width / 2 + (fox.x - viewBox.width / 2) * scale,
    top: height + (fox.y - viewBox.height) * scale,
  };

  return (
    <View
      aria-hidden
      onLayout={({nativeEvent}) => setLayout(nativeEvent.layout)}
      style={styles.scene}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${viewBox.width} ${viewBox.height}`}
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}>
        {children}
      </Svg>
      {ground}
      {scale > 0 ? (
        <Fox
          stage={fox.stage}
          mood={fox.mood}
          size={fox.size * scale}
          style={[styles.fox, foxPosition]}
        />
      ) : null}
    </View>
  );
};

export default FoxScene;
