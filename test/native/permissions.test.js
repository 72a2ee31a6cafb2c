const fs = require('node:fs');
const {DOMParser} = require('@xmldom/xmldom');
const {
  listExpoModules,
  listReactNativeLibraries,
} = require('./support/autolinking');
const {resolveProjectPath} = require('./support/project');

const getManifestPath = (moduleDirectory, sourceSet) =>
  resolveProjectPath(moduleDirectory, 'src', sourceSet, 'AndroidManifest.xml');

function readPermissions(manifestPath) {
  const manifest = new DOMParser().parseFromString(
    fs.readFileSync(manifestPath, 'utf8'),
    'text/xml',
  );
  const elements = ['uses-permission', 'uses-permission-sdk-23'].flatMap(
    tagName => Array.from(manifest.getElementsByTagName(tagName)),
  );
  const isRemoval = element => element.getAttribute('tools:node') === 'remove';
  const getName = element => element.getAttribute('android:name');
  return {
    requested: elements.filter(element => !isRemoval(element)).map(getName),
    removed: elements.filter(isRemoval).map(getName),
  };
}

const readAppPermissions = sourceSet =>
  readPermissions(getManifestPath('android/app', sourceSet));

function listDependencyPermissions() {
  const moduleDirectories = [
    'node_modules/react-native/ReactAndroid',
    ...listReactNativeLibraries('android').map(
      library => library.platforms.android.sourceDir,
    ),
    ...listExpoModules('android')
      .flatMap(expoModule => expoModule.projects)
      .map(project => project.sourceDir),
  ];
  return moduleDirectories
    .flatMap(directory => [
      getManifestPath(directory, 'main'),
      getManifestPath(directory, 'release'),
    ])
    .filter(manifestPath => fs.existsSync(manifestPath))
    .flatMap(manifestPath => readPermissions(manifestPath).requested);
}

describe('Android permissions', () => {
  it.each(['main', 'release'])(
    'requests none in the %s manifest',
    sourceSet => {
      expect(readAppPermissions(sourceSet).requested).toEqual([]);
    },
  );

  it('removes from release builds every permission that a dependency requests', () => {
    const dependencyPermissions = listDependencyPermissions();

    expect(dependencyPermissions).not.toHaveLength(0);
    expect(readAppPermissions('release').removed).toEqual(
      expect.arrayContaining(dependencyPermissions),
    );
  });

  it.each(['debug', 'debugOptimized'])(
    'requests INTERNET for Metro in the %s manifest',
    sourceSet => {
      expect(readAppPermissions(sourceSet).requested).toContain(
        'android.permission.INTERNET',
      );
    },
  );
});
