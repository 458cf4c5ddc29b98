import {View} from 'react-native';
import Fox from 'common/Fox/Fox';
import useIsShortWindow from 'hooks/useIsShortWindow';
import ForestScene from './ForestScene';
import useStyles from './styles';

const CROWNED_STAGE = 5;

const PaywallHero = () => {
  const styles = useStyles();
  const height = useIsShortWindow() ? 96 : 160;

  return (
    <View style={[styles.hero, {height}]}>
      <View style={styles.overscrollBackground} />
      <ForestScene />
      <Fox stage={CROWNED_STAGE} size={height} />
    </View>
  );
};

export default PaywallHero;
