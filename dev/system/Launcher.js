import appIconUri from '../../ios/Foxleaf/AppIcon.svg?url';
import {FOXLEAF} from '../phone/createAppSwitcher';
import {INSTALLED_APPS} from '../screenTime/installedApps';

export const FOXLEAF_APP = {
  packageName: FOXLEAF,
  label: 'Foxleaf',
  iconUri: appIconUri,
};

const Launcher = ({phone}) => (
  <nav className="system-screen launcher" aria-label="Home screen">
    {[FOXLEAF_APP, ...INSTALLED_APPS].map(({packageName, label, iconUri}) => (
      <button
        key={packageName}
        data-shielded={phone.enforcer.isAppShielded(packageName)}
        onClick={() => phone.apps.openApp(packageName)}>
        <img src={iconUri} alt="" />
        {label}
      </button>
    ))}
  </nav>
);

export default Launcher;
