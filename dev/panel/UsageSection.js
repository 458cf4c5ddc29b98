import strings from 'localization/strings';
import {FOXLEAF, LAUNCHER} from '../phone/createAppSwitcher';
import useStoreState from '../preview/useStoreState';
import {INSTALLED_APPS} from '../screenTime/installedApps';
import {ButtonRow, Section} from './controls';

const UsageSection = ({phone}) => {
  const {apps, enforcer} = phone;
  useStoreState(enforcer);
  const blockedApp = INSTALLED_APPS.find(app =>
    enforcer.isAppBlocked(app.packageName),
  );

  const openBlockedApp = () => apps.openApp(blockedApp.packageName);
  const spendMinutes = minuteCount => {
    openBlockedApp();
    phone.advanceTime(minuteCount * 60);
  };

  return (
    <Section title="Apps">
      <p className="hint">
        {blockedApp
          ? `Shield ${enforcer.isShielded() ? 'on' : 'off'} · ${strings.time.formatCountdown(enforcer.getAvailableSeconds())} available`
          : 'No app is blocked yet.'}
      </p>
      <ButtonRow
        actions={{
          'Open Foxleaf': () => apps.openApp(FOXLEAF),
          'Home screen': () => apps.openApp(LAUNCHER),
          ...(blockedApp && {
            'Open a blocked app': openBlockedApp,
            'Use 1 min': () => spendMinutes(1),
            'Use 5 min': () => spendMinutes(5),
          }),
        }}
      />
    </Section>
  );
};

export default UsageSection;
