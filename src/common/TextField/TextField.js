import {useState} from 'react';
import {TextInput, View} from 'react-native';
import Icon from 'common/Icon/Icon';
import {TextLabel} from 'common/Text/Text';
import strings from 'localization/strings';
import useTheme from 'theme/useTheme';
import TextFieldFooter from './TextFieldFooter';
import useStyles from './styles';

/** Other props, including `ref`, go to the TextInput. */
const TextField = ({
  label,
  value,
  error,
  hint,
  icon,
  right,
  maxLength,
  hasCounter = false,
  onFocus,
  onBlur,
  style,
  ...props
}) => {
  const {colors, isDark} = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const counter = hasCounter
    ? strings.common.formatCharacterCount(value.length, maxLength)
    : null;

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
          value={value}
          maxLength={maxLength}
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
      {error || hint || counter ? (
        <TextFieldFooter error={error} hint={hint} counter={counter} />
      ) : null}
    </View>
  );
};

export default TextField;
