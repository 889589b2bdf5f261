import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { EXPO_ENV, inRoot } from '../../scripts/lib/shell.js';

const introspect = [inRoot('node_modules/expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
const config = JSON.parse(execFileSync(process.execPath, introspect, { env: { ...process.env, ...EXPO_ENV } }));

const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

// Gradle merges in each library's own manifest, which introspection does not show.
const libraryPermissions = Object.keys(JSON.parse(readFileSync(inRoot('package-lock.json'))).packages)
  .filter(Boolean)
  .map((folder) => inRoot(folder, 'android/src/main/AndroidManifest.xml'))
  .filter(existsSync)
  .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*name="([^"]+)"/g)])
  .map(([, name]) => name);

const declared = manifest['uses-permission'].map(({ $ }) => $);
const blocked = declared.filter((entry) => entry['tools:node'] === 'remove').map((entry) => entry['android:name']);

test('Android asks only for the permissions that the app uses', () => {
  const asked = new Set([...declared.map((entry) => entry['android:name']), ...libraryPermissions]);
  blocked.forEach((name) => asked.delete(name));

  expect([...asked].map((name) => name.split('.').pop()).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'BILLING',
    'CAMERA',
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(declared.filter((entry) => entry['android:name'].endsWith('WRITE_EXTERNAL_STORAGE'))).toEqual([
    expect.objectContaining({ 'android:maxSdkVersion': '28' }),
  ]);
});

test('Android makes no backups, and starts no push, analytics or updates', () => {
  const values = Object.fromEntries(application['meta-data'].map(({ $ }) => [$['android:name'], $['android:value']]));

  expect(application.$['android:allowBackup']).toBe('false');
  expect(values).toMatchObject({
    'expo.modules.updates.ENABLED': 'false',
    firebase_analytics_collection_enabled: 'false',
    firebase_messaging_auto_init_enabled: 'false',
  });
  expect(config.android.googleServicesFile).toBeUndefined();
});

test('what Maven libraries would add to the manifest is taken out: push, launcher badges and the install referrer', () => {
  expect(blocked).toEqual(
    expect.arrayContaining([
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      'com.sec.android.provider.badge.permission.WRITE',
    ]),
  );
});

test('both systems launch on the app’s own picture, and Android’s reminders carry its mark', () => {
  const styles = android.styles.resources.style.flatMap(({ item }) => item.map(({ $ }) => $.name));

  expect(styles).toContain('windowSplashScreenAnimatedIcon');
  expect(JSON.stringify(ios.splashScreenStoryboard)).toContain('SplashScreenLogo');
  expect(JSON.stringify(application['meta-data'])).toContain('@drawable/notification_icon');
});

test('iOS has no entitlements, keeps HTTPS on, and says why it asks for each permission', () => {
  const purposes = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(Object.fromEntries(purposes)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('attach a photo'),
    NSFaceIDUsageDescription: expect.stringContaining('unlock your vault'),
    NSLocalNetworkUsageDescription: expect.stringContaining('own server'),
    NSPhotoLibraryAddUsageDescription: expect.stringContaining('Save Image'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('photos that you choose'),
  });
});

test('iOS starts through a scene, without which a build from Xcode 27 is stopped at launch', () => {
  const [scene] = ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const delegate = readFileSync(inRoot('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'), 'utf8');

  expect(delegate).toContain(`@objc(${scene.UISceneDelegateClassName})`);
});
