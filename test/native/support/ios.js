const fs = require('node:fs');
const {IOSConfig} = require('expo/config-plugins');
const plist = require('plist');
const {PROJECT_ROOT, resolveProjectPath} = require('./project');

const {getPbxproj, unquote} = IOSConfig.XcodeUtils;

const readPlist = filePath =>
  plist.parse(fs.readFileSync(resolveProjectPath(filePath), 'utf8'));

const readInfoPlist = () => readPlist('ios/Fadeline/Info.plist');

/** Returns the app target's settings for `buildConfiguration` ("Debug" or "Release"). */
function readIosBuildSettings(buildConfiguration) {
  return IOSConfig.Target.getXCBuildConfigurationFromPbxproj(
    getPbxproj(PROJECT_ROOT),
    {buildConfiguration},
  ).buildSettings;
}

/** Returns the absolute paths of the files in the app target's Resources build phase. */
function listIosResourcePaths() {
  const project = getPbxproj(PROJECT_ROOT);
  const buildFiles = project.pbxBuildFileSection();
  const fileReferences = project.pbxFileReferenceSection();
  const {files} = project.pbxResourcesBuildPhaseObj(
    project.getFirstTarget().uuid,
  );
  return files
    .map(file => fileReferences[buildFiles[file.value].fileRef])
    .map(reference => resolveProjectPath('ios', unquote(reference.path)));
}

module.exports = {
  listIosResourcePaths,
  readInfoPlist,
  readIosBuildSettings,
  readPlist,
};
