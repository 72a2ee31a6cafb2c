const {execFileSync} = require('node:child_process');
const {PROJECT_ROOT} = require('./project');

/** Runs the autolinking CLI that settings.gradle and the Podfile call. */
function runAutolinking(command, platform) {
  const cliPath = require.resolve('expo/bin/autolinking');
  const output = execFileSync(
    process.execPath,
    [cliPath, command, '--platform', platform, '--json'],
    {cwd: PROJECT_ROOT, encoding: 'utf8'},
  );
  return JSON.parse(output);
}

const listExpoModules = platform => runAutolinking('resolve', platform).modules;

const listReactNativeLibraries = platform =>
  Object.values(runAutolinking('react-native-config', platform).dependencies);

module.exports = {listExpoModules, listReactNativeLibraries};
