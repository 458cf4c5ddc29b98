import {ButtonRow, Section, Select, StateCheckbox} from './controls';

const PLATFORM_OPTIONS = [
  ['ios', 'iOS'],
  ['android', 'Android'],
];
const REBOOT_SECONDS = 60;

const erasePhone = async () => {
  localStorage.clear();
  for (const cacheName of await caches.keys()) {
    await caches.delete(cacheName);
  }
  location.reload();
};

const DeviceSection = ({phone}) => (
  <Section title="Phone">
    <Select
      label="Platform"
      value={phone.platform}
      options={PLATFORM_OPTIONS}
      onChange={platform => location.assign(`?platform=${platform}`)}
    />
    <StateCheckbox label="Online" store={phone.network} name="isOnline" />
    <ButtonRow
      actions={{
        'Restart app': phone.apps.restartFoxleaf,
        Reboot: () => {
          phone.rebootPhone(REBOOT_SECONDS);
          phone.apps.restartFoxleaf();
        },
        Erase: erasePhone,
      }}
    />
  </Section>
);

export default DeviceSection;
