import {Pressable} from 'react-native';
import Icon from 'common/Icon/Icon';
import useStyles from './styles';

const ICON_COLORS = {surface: 'text', primary: 'onAccent', plain: 'textMuted'};

/** A round button without visible text. Callers must pass `aria-label`. */
const IconButton = ({
  icon,
  variant = 'surface',
  color = ICON_COLORS[variant],
  disabled = false,
  style,
  ...props
}) => {
  const styles = useStyles();

  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({pressed}) => [
        styles.button,
        styles[variant],
        style,
        disabled && styles.disabled,
        pressed && styles.pressed,
      ]}>
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
};

export default IconButton;
