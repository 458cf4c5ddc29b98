import {View} from 'react-native';
import Icon from 'common/Icon/Icon';
import {TextLabel} from 'common/Text/Text';
import useAnnouncement from 'hooks/useAnnouncement';
import useStyles from './styles';

const FieldError = ({message, style}) => {
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <View accessible role="alert" style={[styles.error, style]}>
      <Icon name="alert-circle" size={18} color="danger" />
      <TextLabel color="danger" style={styles.message}>
        {message}
      </TextLabel>
    </View>
  );
};

export default FieldError;
