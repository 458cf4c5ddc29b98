import {StyleSheet, View} from 'react-native';
import {G} from 'react-native-svg';
import Drawing from './Drawing';
import Layer from './Layer';
import Tail from './parts/Tail';
import styles from './styles';

const TAIL_PIVOT = {x: 126, y: 176};

const TailPair = () => (
  <>
    <G transform="rotate(-24 120 180) translate(14 -2)">
      <Tail />
    </G>
    <G transform="translate(8 0)">
      <Tail />
    </G>
  </>
);

const AnimatedTails = ({appearance, motion}) => {
  const rightSide = (
    <Layer
      placement={appearance.body}
      pivot={TAIL_PIVOT}
      animation={motion.tail}>
      <Drawing placement={appearance.body}>
        {appearance.hasFourTails ? <TailPair /> : <Tail />}
      </Drawing>
    </Layer>
  );

  return (
    <>
      {rightSide}
      {appearance.hasFourTails ? (
        <View style={[StyleSheet.absoluteFill, styles.mirrored]}>
          {rightSide}
        </View>
      ) : null}
    </>
  );
};

export default AnimatedTails;
