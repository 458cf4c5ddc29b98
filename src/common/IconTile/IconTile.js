import {View} from 'react-native';
import Icon from 'common/Icon/Icon';
import tones from 'theme/tones';
import useTheme from 'theme/useTheme';
import useStyles from './styles';

const IconTile = ({icon, tone = 'positive', size = 36}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {foreground, background} = tones[tone];

  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, backgroundColor: colors[background]},
      ]}>
      <Icon name={icon} size={Math.round(size * 0.56)} color={foreground} />
    </View>
  );
};

export default IconTile;
