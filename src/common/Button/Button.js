import {ActivityIndicator, Pressable} from 'react-native';
import Icon from 'common/Icon/Icon';
import {TextBodyMedium, TextSubheading} from 'common/Text/Text';
import useTheme from 'theme/useTheme';
import useStyles from './styles';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
  text: 'accentText',
};

const Button = ({
  label,
  variant = 'primary',
  color = LABEL_COLORS[variant],
  icon,
  left,
  isCompact = variant === 'text',
  isLoading = false,
  disabled = false,
  style,
  ...props
}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const labelColor = disabled ? 'textMuted' : color;
  const Label = isCompact ? TextBodyMedium : TextSubheading;
  const accessory = icon ? (
    <Icon name={icon} size={isCompact ? 20 : 24} color={labelColor} />
  ) : (
    left
  );

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      {...props}
      style={({pressed}) => [
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        style,
        disabled && variant !== 'text' && styles.disabled,
        pressed && styles.pressed,
      ]}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      ) : (
        accessory
      )}
      <Label color={labelColor} align="center" style={styles.label}>
        {label}
      </Label>
    </Pressable>
  );
};

export default Button;
