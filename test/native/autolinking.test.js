const fs = require('node:fs');
const {dependencies} = require('../../package.json');
const {
  listExpoModules,
  listReactNativeLibraries,
} = require('./support/autolinking');
const {resolveProjectPath} = require('./support/project');

describe('autolinking', () => {
  it.each(['android', 'ios'])(
    'links every dependency that has native code on %s',
    platform => {
      // A font package has a podspec but no ios/ directory, so android/ identifies native packages.
      const expectedNames = Object.keys(dependencies).filter(name =>
        fs.existsSync(resolveProjectPath('node_modules', name, 'android')),
      );

      const linkedNames = [
        ...listExpoModules(platform).map(expoModule => expoModule.packageName),
        ...listReactNativeLibraries(platform).map(library => library.name),
      ];

      expect(expectedNames).not.toHaveLength(0);
      expect(linkedNames).toEqual(expect.arrayContaining(expectedNames));
    },
  );
});
