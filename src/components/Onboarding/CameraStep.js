import {useSelector, useStore} from 'react-redux';
import Button from 'common/Button/Button';
import IllustratedScreen from 'common/IllustratedScreen/IllustratedScreen';
import ListRow from 'common/ListRow/ListRow';
import ListSection from 'common/ListSection/ListSection';
import useAsyncAction from 'hooks/useAsyncAction';
import strings from 'localization/strings';
import {selectCameraPermission} from 'store/permissions/permissionsSelectors';
import {requestCameraPermission} from 'store/permissions/permissionsThunks';
import OpenSettingsButton from './OpenSettingsButton';
import CameraScene from './scenes/CameraScene';

const CameraStep = ({header, onContinue}) => {
  const {dispatch, getState} = useStore();
  const permission = useSelector(selectCameraPermission);
  const text = strings.onboarding.camera;

  const [requestPermission, isPending] = useAsyncAction(async () => {
    await dispatch(requestCameraPermission());
    if (selectCameraPermission(getState()) !== 'denied') {
      onContinue();
    }
  });

  if (permission === 'denied') {
    return (
      <IllustratedScreen
        header={header}
        scene={<CameraScene isDenied />}
        title={text.deniedTitle}
        message={text.deniedMessage}
        footer={
          <>
            <OpenSettingsButton />
            <Button label={strings.common.continue} onPress={onContinue} />
          </>
        }
      />
    );
  }

  return (
    <IllustratedScreen
      header={header}
      scene={<CameraScene />}
      title={text.title}
      message={text.message}
      footer={
        <Button
          label={strings.common.continue}
          isLoading={isPending}
          onPress={requestPermission}
        />
      }>
      <ListSection>
        <ListRow
          accessible
          icon="shield-check"
          title={text.privacyTitle}
          subtitle={text.privacySubtitle}
        />
      </ListSection>
    </IllustratedScreen>
  );
};

export default CameraStep;
