import {Pressable} from 'react-native';
import Icon from 'common/Icon/Icon';
import {TextBodyStrong} from 'common/Text/Text';
import useStyles from './styles';

const APPEARANCES = {
  success: {icon: 'check-circle', color: 'onPositive'},
  error: {icon: 'alert-circle', color: 'onDanger'},
  info: {icon: 'information', color: 'onInverseSurface'},
};

const ToastMessage = ({type, message, isVisible, onDismiss}) => {
  const styles = useStyles();
  const {icon, color} = APPEARANCES[type];

  // A dismissed toast stays mounted off screen, so it needs aria-hidden.
  return (
    <Pressable
      role="status"
      aria-hidden={!isVisible}
      disabled={!isVisible}
      onPress={onDismiss}
      style={({pressed}) => [
        styles.toast,
        styles[type],
        pressed && styles.pressed,
      ]}>
      <Icon name={icon} size={22} color={color} />
      <TextBodyStrong color={color} style={styles.message}>
        {message}
      </TextBodyStrong>
    </Pressable>
  );
};

export default ToastMessage;
