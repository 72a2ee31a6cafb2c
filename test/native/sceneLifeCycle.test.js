const fs = require('node:fs');
const {readInfoPlist} = require('./support/ios');
const {resolveProjectPath} = require('./support/project');

const readSource = filePath =>
  fs.readFileSync(resolveProjectPath(filePath), 'utf8');

describe('iOS scene life cycle', () => {
  const sceneManifest = readInfoPlist().UIApplicationSceneManifest;
  const appDelegateSource = readSource('ios/Fadeline/AppDelegate.swift');

  it('disables multiple scenes', () => {
    expect(sceneManifest.UIApplicationSupportsMultipleScenes).toBe(false);
  });

  it('names the scene delegate class that the installed Expo exports', () => {
    const [configuration] =
      sceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;

    expect(
      readSource(
        'node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift',
      ),
    ).toContain(`@objc(${configuration.UISceneDelegateClassName})`);
  });

  it('declares the AppDelegate conformance that the scene delegate requires', () => {
    expect(appDelegateSource).toContain(
      'class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider',
    );
  });

  it('does not start React Native in AppDelegate', () => {
    expect(appDelegateSource).not.toContain('startReactNative');
  });
});
