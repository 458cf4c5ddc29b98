// Fails unless page analysis, as Metro bundles it, loads its libraries lazily
// and gives the same results on Hermes as on Node.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {runInNewContext} from 'node:vm';

const BUNDLE_PATH = 'build/pageAnalysis/probe.jsbundle';
const HERMES_SCRIPT_PATH = 'build/pageAnalysis/hermesProbe.jsbundle';
const HERMES_PATHS = {
  darwin: 'osx-bin/hermes',
  linux: 'linux64-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

const POLYFILLS_PATH = 'scripts/hermesCliPolyfills.js';

const buildProbe = () => {
  mkdirSync(path.dirname(BUNDLE_PATH), {recursive: true});
  execFileSync('npx', [
    'react-native',
    'bundle',
    '--entry-file=scripts/pageAnalysisProbe.js',
    '--platform=android',
    // Only a development bundle can list its loaded modules.
    '--dev=true',
    `--bundle-output=${BUNDLE_PATH}`,
  ]);
  return readFileSync(BUNDLE_PATH, 'utf8');
};

const runOnHermes = bundle => {
  writeFileSync(HERMES_SCRIPT_PATH, readFileSync(POLYFILLS_PATH) + bundle);
  const output = execFileSync(
    path.join('node_modules/hermes-engine-cli', HERMES_PATHS[process.platform]),
    ['-w', HERMES_SCRIPT_PATH],
    {encoding: 'utf8'},
  );
  return JSON.parse(output);
};

const runOnNode = bundle => {
  let output;
  runInNewContext(bundle, {atob, TextEncoder, print: text => (output = text)});
  return JSON.parse(output);
};

const filterLibraries = modulePaths =>
  modulePaths.filter(modulePath =>
    /wink-|stopwords-iso|@noble/.test(modulePath),
  );

const bundle = buildProbe();
const {modulesAfterImport, modulesAfterPreload, pages} = runOnHermes(bundle);

assert.deepEqual(filterLibraries(modulesAfterImport), []);
assert.notDeepEqual(filterLibraries(modulesAfterPreload), []);
assert.ok(pages.every(({questions}) => questions.length === 2));
assert.deepEqual(pages, runOnNode(bundle).pages);
console.log(`Hermes and Node agree on ${pages.length} pages`);
