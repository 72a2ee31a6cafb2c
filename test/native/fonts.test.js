const fs = require('node:fs');
const path = require('node:path');
const {listIosResourcePaths, readInfoPlist} = require('./support/ios');
const {resolveProjectPath} = require('./support/project');

const SOURCE_DIRECTORY = resolveProjectPath('src/assets/fonts');
const ANDROID_DIRECTORY = resolveProjectPath(
  'android/app/src/main/assets/fonts',
);
// The package's build.gradle and podspec copy this directory into the app.
const ICON_FONT_DIRECTORY = resolveProjectPath(
  'node_modules/@react-native-vector-icons/material-design-icons/fonts',
);

const listFontFiles = directory =>
  fs.readdirSync(directory).filter(fileName => fileName.endsWith('.ttf'));

describe.each(listFontFiles(SOURCE_DIRECTORY))('%s', fileName => {
  const sourcePath = path.join(SOURCE_DIRECTORY, fileName);

  it('has an identical copy in the Android assets', () => {
    const androidCopy = fs.readFileSync(path.join(ANDROID_DIRECTORY, fileName));

    expect(androidCopy.equals(fs.readFileSync(sourcePath))).toBe(true);
  });

  it('is a resource of the iOS target', () => {
    expect(listIosResourcePaths()).toContain(sourcePath);
  });
});

describe('UIAppFonts', () => {
  it('lists exactly the text fonts and the icon font', () => {
    const expectedFonts = [SOURCE_DIRECTORY, ICON_FONT_DIRECTORY].flatMap(
      listFontFiles,
    );

    expect(readInfoPlist().UIAppFonts.sort()).toEqual(expectedFonts.sort());
  });
});
