import {combineSchemasInFileList} from '@react-native/codegen/lib/cli/combine/combine-js-to-schema';
import {generate} from '@react-native/codegen/lib/generators/modules/GenerateModuleObjCpp';
import {codegenConfig} from '../../package.json';
import {appTarget, readText, resolvePath} from './xcodeProject';

const schema = combineSchemasInFileList(
  [resolvePath(`../${codegenConfig.jsSrcsDir}`)],
  'ios',
);
const generatedHeader = generate(codegenConfig.name, schema).get(
  `${codegenConfig.name}.h`,
);
const {modulesProvider} = codegenConfig.ios;

const readAppSource = fileName =>
  readText(
    appTarget.sources.find(filePath => filePath.endsWith(`/${fileName}`)),
  );

const removeWhitespace = text => text.replace(/\s/g, '');

const listGeneratedSignatures = moduleName => {
  const [protocol] = generatedHeader.match(
    new RegExp(`@protocol Native${moduleName}Spec .+?@end`, 's'),
  );
  return protocol.match(/- \([^;]+/g);
};

// '- (void)save:(NSString *)key value:(id)value' becomes 'save:key value:value'.
const convertToMessage = signature => signature.replace(/^- |\([^)]+\)/g, '');

const convertToSelector = signature =>
  convertToMessage(signature).replace(/:\w+\s*/g, ':');

test('package.json names a class for every generated module', () => {
  const moduleNames = generatedHeader.match(
    /(?<=@protocol Native)\w+(?=Spec)/g,
  );

  expect(new Set(Object.keys(modulesProvider))).toEqual(new Set(moduleNames));
});

describe.each(Object.entries(modulesProvider))(
  '%s',
  (moduleName, className) => {
    const signatures = listGeneratedSignatures(moduleName);
    const objectiveCSource = readAppSource(`${className}.mm`);

    test('adopts the generated protocol', () => {
      expect(objectiveCSource).toContain(
        `@interface ${className} : Native${moduleName}SpecBase <Native${moduleName}Spec`,
      );
    });

    test('returns the generated TurboModule', () => {
      expect(objectiveCSource).toContain(`Native${moduleName}SpecJSI>(params)`);
    });

    test.each(
      signatures.map(signature => [convertToSelector(signature), signature]),
    )('forwards %s to Swift', (_selector, signature) => {
      const keyword = signature.startsWith('- (void)') ? '' : 'return';
      const expected = `${signature} { ${keyword} [${moduleName}Module ${convertToMessage(signature)}]; }`;

      expect(removeWhitespace(objectiveCSource)).toContain(
        removeWhitespace(expected),
      );
    });

    test('exports every generated selector from Swift', () => {
      const selectors = readAppSource(`${moduleName}Module.swift`).match(
        /(?<=@objc\()[^)]+/g,
      );

      expect(selectors).toEqual(signatures.map(convertToSelector));
    });
  },
);
