import {useSelector} from 'react-redux';
import Button from 'common/Button/Button';
import ShieldScene from 'common/FoxScene/ShieldScene';
import IllustratedScreen from 'common/IllustratedScreen/IllustratedScreen';
import ListSection from 'common/ListSection/ListSection';
import PermissionRow from 'common/PermissionRow/PermissionRow';
import useAsyncAction from 'hooks/useAsyncAction';
import useServices from 'hooks/useServices';
import strings from 'localization/strings';
import {selectAndroidPermissions} from 'store/permissions/permissionsSelectors';
import NotificationRow from './NotificationRow';
import VendorAdvice from './VendorAdvice';

const REQUIRED_PERMISSION_NAMES = ['usageAccess', 'overlay'];

const text = strings.onboarding.permissions;
const STATUS_TITLES = {
  notDetermined: text.setupTitle,
  denied: text.pausedTitle,
  approved: text.readyTitle,
};

/**
 * Lists Android's permissions, with the section that needs action first. The
 * button opens each missing required permission, then becomes `finishButton`.
 */
const PermissionChecklist = ({
  header,
  isFirstSetup = false,
  notificationRequest,
  finishButton,
}) => {
  const {screenTime} = useServices();
  const permissions = useSelector(selectAndroidPermissions);
  const [openPermissionSettings] = useAsyncAction(name =>
    screenTime.openPermissionSettings(name),
  );
  const missingName = REQUIRED_PERMISSION_NAMES.find(
    name => !permissions[name],
  );
  const incompleteStatus = isFirstSetup ? 'notDetermined' : 'denied';
  const status = missingName ? incompleteStatus : 'approved';

  const renderRow = name => (
    <PermissionRow
      key={name}
      name={name}
      isGranted={permissions[name]}
      onRequest={() => openPermissionSettings(name)}
    />
  );

  const requiredSection = (
    <ListSection title={text.required}>
      {REQUIRED_PERMISSION_NAMES.map(renderRow)}
    </ListSection>
  );
  const recommendedSection = (
    <>
      <ListSection title={text.recommended}>
        {renderRow('battery')}
        <NotificationRow {...notificationRequest} />
      </ListSection>
      <VendorAdvice manufacturer={permissions.manufacturer} />
    </>
  );

  return (
    <IllustratedScreen
      header={header}
      scene={<ShieldScene status={status} />}
      title={STATUS_TITLES[status]}
      message={missingName ? text.setupMessage : text.readyMessage}
      footer={
        missingName ? (
          <Button
            label={text[missingName].action}
            onPress={() => openPermissionSettings(missingName)}
          />
        ) : (
          finishButton
        )
      }>
      {missingName ? requiredSection : recommendedSection}
      {missingName ? recommendedSection : requiredSection}
    </IllustratedScreen>
  );
};

export default PermissionChecklist;
