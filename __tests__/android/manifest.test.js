import {
  adapterCode,
  adapterSources,
  findCaptures,
  findDeclarations,
  MAIN_DIRECTORY,
  manifestXml,
  parseXml,
  readFile,
} from './androidProject';

const [manifest] = parseXml(manifestXml).manifest;
const [application] = manifest.application;
const components = [
  application,
  ...application.activity,
  ...application.service,
  ...application.receiver,
].filter(element => element['tools:node'] !== 'remove');

const getNames = elements => elements.map(element => element['android:name']);
const findComponent = name =>
  components.find(element => element['android:name'] === name);

test.each(getNames(components))('the class %s exists', name => {
  expect(findDeclarations(adapterSources)).toContain(`app.foxleaf${name}`);
});

test('declares every activity, service and receiver class', () => {
  const classNames = findCaptures(
    adapterCode,
    /^class (\w+) :\s+\w*(?:Activity|Application|Service|Receiver)\(/gm,
  );
  const declaredNames = getNames(components).map(name => name.split('.').pop());

  expect(declaredNames.sort()).toEqual(classNames.sort());
});

test('exports only the main activity', () => {
  const exported = components.filter(
    element => element['android:exported'] === 'true',
  );

  expect(getNames(exported)).toEqual(['.MainActivity']);
});

test('requests only the permissions that the app uses', () => {
  expect(getNames(manifest['uses-permission'])).toEqual(
    [
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_SPECIAL_USE',
      'INTERNET',
      'PACKAGE_USAGE_STATS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SYSTEM_ALERT_WINDOW',
    ].map(name => `android.permission.${name}`),
  );
});

test('declares the monitor as a specialUse service with a subtype', () => {
  expect(findComponent('.enforcement.MonitorService')).toMatchObject({
    'android:foregroundServiceType': 'specialUse',
    property: [
      {'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE'},
    ],
  });
});

test('removes the backend through which ML Kit uploads metrics', () => {
  const removed = application.service.filter(
    element => element['tools:node'] === 'remove',
  );

  expect(getNames(removed)).toEqual([
    'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
  ]);
});

test('disables backup', () => {
  expect(application['android:allowBackup']).toBe('false');
});

test.each(['cloud-backup', 'device-transfer'])(
  'excludes all app data from %s',
  section => {
    const [rules] = parseXml(
      readFile(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`),
    )['data-extraction-rules'];

    expect(rules[section][0].exclude).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({
        domain,
        path: '.',
      })),
    );
  },
);
