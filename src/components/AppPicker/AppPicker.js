import StateMessage from 'common/StateMessage/StateMessage';
import strings from 'localization/strings';
import PickerScreen from './PickerScreen';
import PickerSkeleton from './PickerSkeleton';
import SelectionEditor from './SelectionEditor';
import useInstalledApps from './useInstalledApps';

/** Edits the Blocked Set on Android, which has no system picker. */
const AppPicker = () => {
  const {apps, hasFailed, loadApps} = useInstalledApps();

  if (hasFailed) {
    return (
      <PickerScreen>
        <StateMessage
          icon="alert-circle"
          tone="danger"
          title={strings.blockedSet.loadFailedTitle}
          message={strings.blockedSet.loadFailedMessage}
          actionLabel={strings.common.retry}
          onAction={loadApps}
        />
      </PickerScreen>
    );
  }
  return apps ? <SelectionEditor apps={apps} /> : <PickerSkeleton />;
};

export default AppPicker;
