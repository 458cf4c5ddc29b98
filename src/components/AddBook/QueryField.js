import {ActivityIndicator} from 'react-native';
import IconButton from 'common/IconButton/IconButton';
import TextField from 'common/TextField/TextField';
import strings from 'localization/strings';
import useTheme from 'theme/useTheme';

const text = strings.books.search;

const QueryField = ({value, isbnErrorCode, isSearching, onChangeText}) => {
  const {colors} = useTheme();
  const isbnMessage = text.isbnErrors[isbnErrorCode];

  // Every ISBN has the wrong format until its last digit, so that is only a hint.
  return (
    <TextField
      autoFocus={value === ''}
      label={text.label}
      placeholder={text.placeholder}
      icon="magnify"
      value={value}
      error={isbnErrorCode === 'wrongCheckDigit' ? isbnMessage : undefined}
      hint={isbnMessage}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={onChangeText}
      right={
        <>
          {isSearching ? (
            <ActivityIndicator
              aria-label={text.searching}
              color={colors.textMuted}
            />
          ) : null}
          {value ? (
            <IconButton
              icon="close-circle"
              variant="plain"
              aria-label={text.clear}
              onPress={() => onChangeText('')}
            />
          ) : null}
        </>
      }
    />
  );
};

export default QueryField;
