import IconButton from 'common/IconButton/IconButton';
import strings from 'localization/strings';

const TorchButton = ({isOn, onChange}) => (
  <IconButton
    icon="flashlight"
    variant={isOn ? 'primary' : 'surface'}
    role="switch"
    aria-label={strings.scan.camera.torch}
    aria-checked={isOn}
    onPress={() => onChange(!isOn)}
  />
);

export default TorchButton;
