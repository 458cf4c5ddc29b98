import {execFileSync} from 'child_process';
import fs from 'fs';
import os from 'os';
import path from 'path';
import {
  adapterCode,
  adapterSources,
  findCaptures,
  findDeclarations,
  MAIN_DIRECTORY,
  readFile,
  readFiles,
  ROOT_DIRECTORY,
} from './androidProject';

const MODULE_NAMES = ['Billing', 'ScreenTime', 'ScreenTimeAndroid'];

const {codegenConfig} = JSON.parse(readFile('package.json'));
const specPackage = codegenConfig.android.javaPackageName;
let outputDirectory;

const runScript = (script, ...scriptArguments) =>
  execFileSync(
    process.execPath,
    [path.join('node_modules', script), ...scriptArguments],
    {cwd: ROOT_DIRECTORY},
  );

// Runs the two scripts that the React Native Gradle plugin runs.
const generateInterfaces = () => {
  const schemaPath = path.join(outputDirectory, 'schema.json');
  runScript(
    '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    '--platform=android',
    schemaPath,
    codegenConfig.jsSrcsDir,
  );
  runScript(
    'react-native/scripts/generate-specs-cli.js',
    '--platform=android',
    `--schemaPath=${schemaPath}`,
    `--outputDir=${outputDirectory}`,
    `--libraryName=${codegenConfig.name}`,
    `--javaPackageName=${specPackage}`,
  );
};

/** Returns the abstract methods of the generated class, in Kotlin syntax. */
const readExpectedSignatures = moduleName => {
  const javaPath = path.join(
    outputDirectory,
    'java',
    ...specPackage.split('.'),
    `Native${moduleName}Spec.java`,
  );
  return findCaptures(
    fs.readFileSync(javaPath, 'utf8'),
    /public abstract \w+ (\w+\(.*\));/g,
  ).map(signature => signature.replace(/(\w+) (\w+)/g, '$2: $1'));
};

const readOverriddenSignatures = moduleName =>
  findCaptures(
    readFile(
      `${MAIN_DIRECTORY}/java/app/foxleaf/modules/${moduleName}Module.kt`,
    ),
    /override fun (\w+\([^)]*\))/g,
  ).filter(signature => signature !== 'invalidate()');

beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'foxleaf-codegen-'));
  generateInterfaces();
});

afterAll(() => fs.rmSync(outputDirectory, {recursive: true}));

test.each(MODULE_NAMES)('%s overrides every generated method', moduleName => {
  expect(readOverriddenSignatures(moduleName).sort()).toEqual(
    readExpectedSignatures(moduleName).sort(),
  );
});

test.each(MODULE_NAMES)('%s is registered in the package', moduleName => {
  expect(adapterCode).toContain(
    `Native${moduleName}Spec.NAME to ::${moduleName}Module`,
  );
});

test('every project symbol that an adapter imports is declared', () => {
  const coreSources = readFiles('android/enforcement-core/src/main', '.kt');
  const declarations = [
    ...findDeclarations([...adapterSources, ...coreSources]),
    ...MODULE_NAMES.map(name => `${specPackage}.Native${name}Spec`),
    'app.foxleaf.R',
  ];

  const imports = findCaptures(adapterCode, /^import (app\.foxleaf\.\S+)/gm);

  expect(imports.filter(name => !declarations.includes(name))).toEqual([]);
});
