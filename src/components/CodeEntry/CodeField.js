import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {TextTitle} from 'common/Text/Text';
import strings from 'localization/strings';
import useTheme from 'theme/useTheme';
import parseCodeInput, {CODE_LENGTH} from './parseCodeInput';
import useStyles from './styles';

/** Six cells under one invisible TextInput, so that paste and autofill work. */
const CodeField = ({code, isInvalid, onChangeCode}) => {
  const {colors, isDark} = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  const renderCell = (_, index) => {
    const isActive = isFocused && index === code.length;
    return (
      <View
        key={index}
        style={[
          styles.cell,
          isActive && styles.activeCell,
          isInvalid && styles.invalidCell,
        ]}>
        {isActive ? (
          <View style={styles.caret} />
        ) : (
          <TextTitle maxFontSizeMultiplier={1.4}>{code[index]}</TextTitle>
        )}
      </View>
    );
  };

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({length: CODE_LENGTH}, renderCell)}
      </View>
      <TextInput
        autoFocus
        aria-label={strings.auth.codeLabel}
        value={code}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoCorrect={false}
        selectionColor={colors.transparent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onChangeText={text => onChangeCode(parseCodeInput(text, code))}
        style={styles.input}
      />
    </View>
  );
};

export default CodeField;
