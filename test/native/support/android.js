const gradle = require('gradle-to-js');
const {resolveProjectPath} = require('./project');

/** Returns the `android` block of the app's build.gradle, with expressions as source text. */
async function readAndroidBuildSettings() {
  const buildScript = await gradle.parseFile(
    resolveProjectPath('android/app/build.gradle'),
  );
  return buildScript.android;
}

module.exports = {readAndroidBuildSettings};
