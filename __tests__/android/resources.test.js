import fs from 'fs';
import path from 'path';
import {
  adapterCode,
  findCaptures,
  MAIN_DIRECTORY,
  manifestXml,
  parseXml,
  readFile,
  readFiles,
  ROOT_DIRECTORY,
} from './androidProject';

const resourceFiles = readFiles(`${MAIN_DIRECTORY}/res`, '.xml');

const findDefinitions = ({name, content}) => {
  const {dir: directory, name: baseName} = path.parse(name);
  // A value needs a default: one under a qualifier alone crashes other phones.
  if (directory === 'values') {
    return Object.entries(parseXml(content).resources[0]).flatMap(
      ([type, elements]) => elements.map(element => `${type}/${element.name}`),
    );
  }
  return [
    `${directory.split('-')[0]}/${baseName}`,
    ...findCaptures(content, /@\+(id\/\w+)/g),
  ];
};

const definitions = resourceFiles
  .filter(file => !file.name.startsWith('values-'))
  .flatMap(findDefinitions);

const references = [
  ...findCaptures(adapterCode, /\bR\.(\w+\.\w+)/g).map(name =>
    name.replace('.', '/'),
  ),
  ...[manifestXml, ...resourceFiles.map(file => file.content)].flatMap(xml =>
    findCaptures(xml, /@(\w+\/\w+)/g),
  ),
];

test.each(resourceFiles)('$name is well-formed', ({content}) => {
  expect(() => parseXml(content)).not.toThrow();
});

test('defines every referenced resource', () => {
  expect(references.filter(name => !definitions.includes(name))).toEqual([]);
});

test('references every defined resource', () => {
  expect(definitions.filter(name => !references.includes(name))).toEqual([]);
});

test.each([...new Set(findCaptures(adapterCode, /"(fonts\/[^"]+)"/g))])(
  'the asset %s exists',
  assetPath => {
    const filePath = path.join(ROOT_DIRECTORY, 'src/assets', assetPath);

    expect(fs.existsSync(filePath)).toBe(true);
  },
);

test('defines the icon that JavaScript passes to Notifee', () => {
  const [iconName] = readFiles('src/services', '.js').flatMap(({content}) =>
    findCaptures(content, /smallIcon: '(\w+)'/g),
  );

  expect(definitions).toContain(`drawable/${iconName}`);
});

test('defines the exact text of the time-up notification', () => {
  expect(readFile(`${MAIN_DIRECTORY}/res/values/strings.xml`)).toContain(
    `"notification_time_up">Time\\'s up – read to earn more.<`,
  );
});
