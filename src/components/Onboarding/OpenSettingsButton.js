import Button from 'common/Button/Button';
import useAsyncAction from 'hooks/useAsyncAction';
import useServices from 'hooks/useServices';
import strings from 'localization/strings';

const OpenSettingsButton = () => {
  const {linking} = useServices();
  const [openSettings] = useAsyncAction(() => linking.openSettings());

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
