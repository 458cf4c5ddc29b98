import {View} from 'react-native';
import FieldError from 'common/FieldError/FieldError';
import {TextCaption} from 'common/Text/Text';
import useStyles from './styles';

const TextFieldFooter = ({error, hint, counter}) => {
  const styles = useStyles();

  return (
    <View style={styles.footer}>
      <View style={styles.message}>
        {error ? <FieldError message={error} /> : null}
        {hint && !error ? <TextCaption>{hint}</TextCaption> : null}
      </View>
      {counter ? <TextCaption>{counter}</TextCaption> : null}
    </View>
  );
};

export default TextFieldFooter;
