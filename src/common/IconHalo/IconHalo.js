import {View} from 'react-native';
import Icon from 'common/Icon/Icon';
import tones from 'theme/tones';
import useTheme from 'theme/useTheme';
import useStyles from './styles';

const IconHalo = ({icon, tone = 'positive', size = 152, style}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {foreground, background} = tones[tone];
  const fillStyle = {backgroundColor: colors[background]};

  return (
    <View style={[styles.halo, {width: size, height: size}, style]}>
      <View style={[styles.outerCircle, fillStyle]} />
      <View style={[styles.innerCircle, fillStyle]}>
        <Icon name={icon} size={Math.round(size * 0.42)} color={foreground} />
      </View>
    </View>
  );
};

export default IconHalo;
