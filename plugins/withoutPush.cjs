const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const FIREBASE_SWITCHES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

const withoutFirebase = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    FIREBASE_SWITCHES.forEach((name) => addMetaDataItemToMainApplication(application, name, 'false'));

    return mod;
  });

const withoutEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];

    return mod;
  });

// Reminders are local, but expo-notifications also sets up push. Mods run last to first, so this plugin is listed first.
module.exports = (config) => withoutEntitlement(withoutFirebase(config));
