const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const { AndroidConfig } = require('expo/config-plugins');

const EXPECTED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.USE_EXACT_ALARM',
  'android.permission.VIBRATE',
];

// Gradle merges in the permissions that libraries declare, unless the app's manifest removes them.
const EXPECTED_REMOVED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

function listPermissions(manifest, { isRemoved }) {
  return manifest['uses-permission']
    .filter((permission) => (permission.$['tools:node'] === 'remove') === isRemoved)
    .map((permission) => permission.$['android:name'])
    .sort();
}

async function checkAndroidProject(androidDirectory) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(androidDirectory, 'app/src/main/AndroidManifest.xml'),
  );
  assert.deepEqual(listPermissions(manifest, { isRemoved: false }), EXPECTED_PERMISSIONS);
  assert.deepEqual(listPermissions(manifest, { isRemoved: true }), EXPECTED_REMOVED_PERMISSIONS);
  assert.equal(
    manifest.application[0].$['android:allowBackup'],
    'false',
    'android:allowBackup must be false.',
  );

  assert.match(
    fs.readFileSync(path.join(androidDirectory, 'gradle.properties'), 'utf8'),
    /^AsyncStorage_db_size_in_MB=256$/m,
    'android/gradle.properties lacks AsyncStorage_db_size_in_MB=256.',
  );
  assert.ok(
    fs.existsSync(
      path.join(androidDirectory, 'app/src/main/res/drawable-mdpi/notification_icon.png'),
    ),
    'The notification_icon drawable, which modules/lock-screen-notification uses, is missing.',
  );
  console.log('Android: exact alarms and a 256 MB database; no microphone, storage or push.');
}

module.exports = { checkAndroidProject };
