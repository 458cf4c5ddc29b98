import IconButton from 'common/IconButton/IconButton';
import TextField from 'common/TextField/TextField';
import strings from 'localization/strings';
import useStyles from './styles';

const SearchField = ({query, onChangeQuery}) => {
  const styles = useStyles();

  return (
    <TextField
      label={strings.blockedSet.searchLabel}
      placeholder={strings.blockedSet.searchPlaceholder}
      icon="magnify"
      value={query}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={onChangeQuery}
      right={
        query ? (
          <IconButton
            icon="close-circle"
            variant="plain"
            aria-label={strings.blockedSet.clearSearch}
            onPress={() => onChangeQuery('')}
          />
        ) : null
      }
      style={styles.search}
    />
  );
};

export default SearchField;
