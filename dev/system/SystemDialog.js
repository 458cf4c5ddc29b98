import {useState} from 'react';
import {
  createSelectionToken,
  parseSelectionToken,
} from 'domain/androidSelection';
import {ButtonRow, Checkbox} from '../panel/controls';
import {PERMISSION_LABELS} from '../panel/PermissionSection';
import useStoreState from '../preview/useStoreState';
import {INSTALLED_APPS} from '../screenTime/installedApps';

const PermissionPrompt = ({name, sendResponse}) => (
  <>
    <h2>Allow Foxleaf to use {PERMISSION_LABELS[name]}?</h2>
    <ButtonRow
      actions={{
        "Don't Allow": () => sendResponse(false),
        Allow: () => sendResponse(true),
      }}
    />
  </>
);

const ActivityPicker = ({payload: token, sendResponse}) => {
  const [packageNames, setPackageNames] = useState(
    parseSelectionToken(token).packageNames,
  );

  const setSelected = (packageName, isSelected) =>
    setPackageNames(
      isSelected
        ? [...packageNames, packageName]
        : packageNames.filter(name => name !== packageName),
    );

  return (
    <>
      <h2>Choose Activities</h2>
      {INSTALLED_APPS.map(({packageName, label, iconUri}) => (
        <Checkbox
          key={packageName}
          label={
            <span className="row">
              <img src={iconUri} alt="" />
              {label}
            </span>
          }
          isChecked={packageNames.includes(packageName)}
          onChange={isSelected => setSelected(packageName, isSelected)}
        />
      ))}
      <ButtonRow
        actions={{
          Cancel: () => sendResponse(null),
          Done: () => sendResponse(createSelectionToken({packageNames})),
        }}
      />
    </>
  );
};

const SystemDialog = ({phone}) => {
  const {dialog} = useStoreState(phone.dialogs);
  if (!dialog) {
    return null;
  }
  return (
    <div className="system-screen scrim">
      <section role="dialog" aria-label="System dialog">
        {dialog.name === 'picker' ? (
          <ActivityPicker {...dialog} />
        ) : (
          <PermissionPrompt {...dialog} />
        )}
      </section>
    </div>
  );
};

export default SystemDialog;
