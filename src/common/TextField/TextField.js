import {useState} from 'react';
import {TextInput, View} from 'react-native';
import FieldError from 'common/FieldError/FieldError';
import Icon from 'common/Icon/Icon';
import {TextCaption, TextLabel} from 'common/Text/Text';
import useTheme from 'theme/useTheme';
import useStyles from './styles';

/** Other props, including `ref`, go to the TextInput. */
const TextField = ({
  label,
  error,
  hint,
  icon,
  right,
  onFocus,
  onBlur,
  style,
  ...props
}) => {
  const {colors, isDark} = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  const handleFocus = event => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <View style={[styles.field, style]}>
      <TextLabel aria-hidden>{label}</TextLabel>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}>
        {icon ? (
          <Icon name={icon} size={22} color="textMuted" style={styles.icon} />
        ) : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={handleFocus}
          onBlur={handleBlur}
          {...props}
          style={styles.input}
        />
        {right}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <TextCaption>{hint}</TextCaption> : null}
    </View>
  );
};

export default TextField;
