import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const runCommand = (command, args) =>
  execFileSync(command, args, {stdio: ['ignore', 'ignore', 'inherit']});

/** Bundles index.js for `platform` with Metro and compiles it with hermesc. */
export const buildReleaseBundle = platform => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

  runCommand('npx', [
    'react-native',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  runCommand(
    path.join(
      'node_modules/hermes-compiler/hermesc',
      HERMESC_PATHS[process.platform],
    ),
    ['-O', '-w', '-emit-binary', `-out=${bytecodePath}`, bundlePath],
  );

  return {
    modulePaths: JSON.parse(readFileSync(sourceMapPath)).sources.map(source =>
      path.relative('.', source),
    ),
    bytecodeByteCount: statSync(bytecodePath).size,
  };
};
