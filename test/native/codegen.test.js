const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {listReactNativeLibraries} = require('./support/autolinking');
const {PROJECT_ROOT} = require('./support/project');

/** Runs codegen and returns the generated file and directory names, without extensions. */
function runCodegen(platform, temporaryDirectory) {
  const outputDirectory = path.join(temporaryDirectory, 'output');
  execFileSync(
    process.execPath,
    [
      require.resolve('react-native/scripts/generate-codegen-artifacts.js'),
      `--path=${PROJECT_ROOT}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDirectory}`,
      // Without this flag, React Native's own specs are written into node_modules.
      '--forceOutputPath',
    ],
    // The script does not delete the directories that it creates in TMPDIR.
    {cwd: PROJECT_ROOT, env: {...process.env, TMPDIR: temporaryDirectory}},
  );
  return fs
    .readdirSync(outputDirectory, {recursive: true})
    .map(filePath => path.parse(filePath).name);
}

function listSpecNames(platform) {
  return listReactNativeLibraries(platform)
    .map(library => require(path.join(library.root, 'package.json')))
    .filter(packageJson => packageJson.codegenConfig)
    .map(packageJson => packageJson.codegenConfig.name);
}

describe('codegen', () => {
  let temporaryDirectory;

  beforeEach(() => {
    temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'codegen-'));
  });

  afterEach(() => {
    fs.rmSync(temporaryDirectory, {recursive: true});
  });

  it.each(['android', 'ios'])(
    'generates every autolinked spec on %s',
    platform => {
      const expectedNames = listSpecNames(platform);

      const generatedNames = runCodegen(platform, temporaryDirectory);

      expect(expectedNames).not.toHaveLength(0);
      expect(generatedNames).toEqual(expect.arrayContaining(expectedNames));
    },
  );
});
