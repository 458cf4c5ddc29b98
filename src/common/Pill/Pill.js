import {View} from 'react-native';
import Icon from 'common/Icon/Icon';
import {TextLabel} from 'common/Text/Text';
import tones from 'theme/tones';
import useTheme from 'theme/useTheme';
import useStyles from './styles';

const Pill = ({label, icon, tone = 'positive', style, ...props}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {foreground, background} = tones[tone];

  return (
    <View
      {...props}
      style={[styles.pill, {backgroundColor: colors[background]}, style]}>
      {icon ? <Icon name={icon} size={16} color={foreground} /> : null}
      <TextLabel color={foreground} style={styles.label}>
        {label}
      </TextLabel>
    </View>
  );
};

export default Pill;
