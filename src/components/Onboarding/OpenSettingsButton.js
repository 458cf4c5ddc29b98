import Button from 'common/Button/Button';
import useOpenSettings from 'hooks/useOpenSettings';
import strings from 'localization/strings';

const OpenSettingsButton = () => {
  const openSettings = useOpenSettings();

  return (
    <Button
      variant="secondary"
      icon="cog-outline"
      label={strings.common.openSettings}
      onPress={openSettings}
    />
  );
};

export default OpenSettingsButton;
