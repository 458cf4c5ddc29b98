import PermissionSection from '../panel/PermissionSection';
import {
  BROWSER,
  FOXLEAF,
  LAUNCHER,
  SYSTEM_SETTINGS,
} from '../phone/createAppSwitcher';
import useStoreState from '../preview/useStoreState';
import {INSTALLED_APPS} from '../screenTime/installedApps';
import Launcher from './Launcher';
import Shield from './Shield';

const OtherApp = ({phone, title, children}) => (
  <div className="system-screen other-app">
    <button onClick={() => phone.apps.openApp(FOXLEAF)}>◂ Foxleaf</button>
    <h1>{title}</h1>
    {children}
  </div>
);

const ForegroundApp = ({phone}) => {
  const {foregroundApp, browserUrl} = useStoreState(phone.apps);
  useStoreState(phone.enforcer);

  if (foregroundApp === FOXLEAF) {
    return null;
  }
  if (foregroundApp === LAUNCHER) {
    return <Launcher phone={phone} />;
  }
  if (foregroundApp === SYSTEM_SETTINGS) {
    return (
      <OtherApp phone={phone} title="Settings">
        <PermissionSection phone={phone} />
      </OtherApp>
    );
  }
  if (foregroundApp === BROWSER) {
    return (
      <OtherApp phone={phone} title="Browser">
        <section>{browserUrl}</section>
      </OtherApp>
    );
  }
  if (phone.enforcer.isAppShielded(foregroundApp)) {
    return <Shield phone={phone} />;
  }
  const {label} = INSTALLED_APPS.find(app => app.packageName === foregroundApp);
  return (
    <OtherApp phone={phone} title={label}>
      <div className="post" />
      <div className="post" />
      <div className="post" />
    </OtherApp>
  );
};

export default ForegroundApp;
