const fs = require('node:fs');
const path = require('node:path');
const {
  listExpoModules,
  listReactNativeLibraries,
} = require('./support/autolinking');
const {
  listIosResourcePaths,
  readInfoPlist,
  readPlist,
} = require('./support/ios');
const {resolveProjectPath} = require('./support/project');

const APP_MANIFEST_PATH = resolveProjectPath(
  'ios/Fadeline/PrivacyInfo.xcprivacy',
);

/** Returns one "<API category> <reason code>" string per declared reason. */
function readReasons(manifestPath) {
  const {NSPrivacyAccessedAPITypes = []} = readPlist(manifestPath);
  return NSPrivacyAccessedAPITypes.flatMap(entry =>
    entry.NSPrivacyAccessedAPITypeReasons.map(
      code => `${entry.NSPrivacyAccessedAPIType} ${code}`,
    ),
  );
}

function listDependencyManifestPaths() {
  const directories = [
    resolveProjectPath('node_modules/react-native'),
    ...listReactNativeLibraries('ios').map(library => library.root),
    ...listExpoModules('ios')
      .flatMap(expoModule => expoModule.pods)
      .map(pod => pod.podspecDir),
  ];
  return directories.flatMap(directory =>
    fs
      .readdirSync(directory, {recursive: true})
      .filter(filePath => filePath.endsWith('.xcprivacy'))
      .map(filePath => path.join(directory, filePath)),
  );
}

describe('iOS privacy manifest', () => {
  it('declares every API reason that a dependency declares', () => {
    const expectedReasons = listDependencyManifestPaths().flatMap(readReasons);

    expect(expectedReasons).not.toHaveLength(0);
    expect(readReasons(APP_MANIFEST_PATH)).toEqual(
      expect.arrayContaining(expectedReasons),
    );
  });

  it('declares no tracking', () => {
    expect(readPlist(APP_MANIFEST_PATH).NSPrivacyTracking).toBe(false);
  });

  it('declares no collected data', () => {
    expect(readPlist(APP_MANIFEST_PATH).NSPrivacyCollectedDataTypes).toEqual(
      [],
    );
  });

  it('is a resource of the app target', () => {
    expect(listIosResourcePaths()).toContain(APP_MANIFEST_PATH);
  });
});

describe('iOS usage descriptions', () => {
  it.each([
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('includes %s, which react-native-share requires', key => {
    expect(readInfoPlist()[key]).toBeTruthy();
  });
});
