const { withAndroidManifest } = require('expo/config-plugins');

const NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9 = '28';

// expo-image-picker refuses to open the camera without this permission up to Android 9. Later versions never get it.
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;

    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== NAME),
      { $: { 'android:name': NAME, 'android:maxSdkVersion': ANDROID_9, 'tools:replace': 'android:maxSdkVersion' } },
    ];

    return mod;
  });
