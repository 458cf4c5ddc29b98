import {Pressable, View} from 'react-native';
import strings from 'localization/strings';
import useStyles from './styles';

const Shutter = ({disabled, onPress}) => {
  const styles = useStyles();

  return (
    <Pressable
      role="button"
      aria-label={strings.scan.camera.shutter}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.shutter, disabled && styles.shutterDisabled]}>
      {({pressed}) => (
        <View style={[styles.shutterDisc, pressed && styles.shutterPressed]} />
      )}
    </Pressable>
  );
};

export default Shutter;
