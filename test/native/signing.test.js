const {readAndroidBuildSettings} = require('./support/android');

describe('Android release signing', () => {
  it('signs the release build type with the release configuration', async () => {
    const {buildTypes} = await readAndroidBuildSettings();

    expect(buildTypes.release.signingConfig).toBe('signingConfigs.release');
  });

  it.each([
    ['storeFile', 'FADELINE_UPLOAD_STORE_FILE'],
    ['storePassword', 'FADELINE_UPLOAD_STORE_PASSWORD'],
    ['keyAlias', 'FADELINE_UPLOAD_KEY_ALIAS'],
    ['keyPassword', 'FADELINE_UPLOAD_KEY_PASSWORD'],
  ])(
    'reads %s from the Gradle property %s',
    async (settingName, propertyName) => {
      const {signingConfigs} = await readAndroidBuildSettings();

      expect(signingConfigs.release[settingName]).toContain(
        `findProperty("${propertyName}")`,
      );
    },
  );
});
