const {version} = require('../../package.json');
const {readAndroidBuildSettings} = require('./support/android');
const {readInfoPlist, readIosBuildSettings} = require('./support/ios');

const APP_IDENTIFIER = 'com.fadeline.app';

describe('Android metadata', () => {
  it('uses the app identifier', async () => {
    expect(await readAndroidBuildSettings()).toMatchObject({
      namespace: APP_IDENTIFIER,
      defaultConfig: {applicationId: APP_IDENTIFIER},
    });
  });

  it('uses the version in package.json', async () => {
    const {defaultConfig} = await readAndroidBuildSettings();

    expect(defaultConfig.versionName).toBe(version);
  });
});

describe.each(['Debug', 'Release'])('iOS %s metadata', buildConfiguration => {
  const buildSettings = readIosBuildSettings(buildConfiguration);

  it('uses the app identifier', () => {
    expect(buildSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe(APP_IDENTIFIER);
  });

  it('uses the version in package.json', () => {
    expect(buildSettings.MARKETING_VERSION).toBe(version);
  });

  it('uses the Android versionCode as its build number', async () => {
    const {defaultConfig} = await readAndroidBuildSettings();

    expect(buildSettings.CURRENT_PROJECT_VERSION).toBe(
      Number(defaultConfig.versionCode),
    );
  });
});

describe('Info.plist', () => {
  it('takes the identifier and versions from the build settings', () => {
    expect(readInfoPlist()).toMatchObject({
      CFBundleIdentifier: '$(PRODUCT_BUNDLE_IDENTIFIER)',
      CFBundleShortVersionString: '$(MARKETING_VERSION)',
      CFBundleVersion: '$(CURRENT_PROJECT_VERSION)',
    });
  });
});
