// Fails if a release bundle does not compile, or holds a development module.
import assert from 'node:assert/strict';
import {buildReleaseBundle} from './buildReleaseBundle.mjs';

const DEVELOPMENT_MODULE = /^(dev|e2e|benchmarks|__tests__)[/\\]/;

for (const platform of ['android', 'ios']) {
  const {modulePaths} = buildReleaseBundle(platform);
  assert.ok(
    modulePaths.includes('index.js'),
    `The ${platform} source map must list index.js by its project path`,
  );
  assert.deepEqual(
    modulePaths.filter(modulePath => DEVELOPMENT_MODULE.test(modulePath)),
    [],
  );
  console.log(
    `${platform}: compiled ${modulePaths.length} modules, none from dev/`,
  );
}
