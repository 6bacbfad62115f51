const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.SCHEDULE_EXACT_ALARM';

/**
 * Declares SCHEDULE_EXACT_ALARM for Android 12 (API 31 and 32), which has no USE_EXACT_ALARM.
 * `android.permissions` in app.json cannot express `maxSdkVersion`.
 */
module.exports = function withAndroid12ExactAlarms(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== PERMISSION_NAME,
    );
    manifest['uses-permission'] = [
      ...otherPermissions,
      { $: { 'android:name': PERMISSION_NAME, 'android:maxSdkVersion': '32' } },
    ];
    return modConfig;
  });
};
