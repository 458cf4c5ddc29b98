import Icon from 'common/Icon/Icon';
import TextField from 'common/TextField/TextField';
import useStyles from './styles';

/** The field of a typed confirmation. Other props go to the TextField. */
const PhraseField = ({isMatch, ...props}) => {
  const styles = useStyles();

  return (
    <TextField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      right={
        isMatch ? (
          <Icon name="check-circle" color="positive" style={styles.icon} />
        ) : null
      }
      {...props}
      style={styles.field}
    />
  );
};

export default PhraseField;
