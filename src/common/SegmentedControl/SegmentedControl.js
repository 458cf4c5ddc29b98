import {Pressable, View} from 'react-native';
import Icon from 'common/Icon/Icon';
import {TextLabel} from 'common/Text/Text';
import useStyles from './styles';

/** Each of `options` is `{value, label}`, with optional `icon` and `aria-label`. */
const SegmentedControl = ({
  options,
  value,
  isFullWidth = false,
  onChange,
  style,
  ...props
}) => {
  const styles = useStyles();

  return (
    <View role="radiogroup" {...props} style={[styles.track, style]}>
      {options.map(option => (
        <Pressable
          key={option.value}
          role="radio"
          aria-label={option['aria-label']}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={({pressed}) => [
            styles.target,
            isFullWidth && styles.wideTarget,
            pressed && styles.pressed,
          ]}>
          <View
            style={[styles.segment, option.value === value && styles.selected]}>
            {option.icon ? <Icon name={option.icon} size={14} /> : null}
            <TextLabel align="center" style={styles.label}>
              {option.label}
            </TextLabel>
          </View>
        </Pressable>
      ))}
    </View>
  );
};

export default SegmentedControl;
