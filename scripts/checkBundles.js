// Checks the source maps of the release bundles in dist/bundles.
const assert = require('node:assert/strict');
const {readFileSync} = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist/bundles');
const DEVELOPMENT_SOURCE =
  /^\/(dev|test|e2e|bench|scripts|node_modules\/(react-dom|react-native-web))\//;

function readJson(relativePath) {
  return JSON.parse(
    readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'),
  );
}

for (const platform of ['ios', 'android']) {
  const {bundle} = readJson('metadata.json').fileMetadata[platform];
  const {sources} = readJson(`${bundle}.map`);

  assert.ok(
    sources.includes('/src/services/deviceServices.ts'),
    `The ${platform} bundle lacks the device services`,
  );
  assert.deepEqual(
    sources.filter(source => DEVELOPMENT_SOURCE.test(source)),
    [],
    `The ${platform} bundle contains development code`,
  );
  console.log(
    `${platform}: ${sources.length} modules, none from development code`,
  );
}
