const assert = require('node:assert/strict');

const { runExpo } = require('./runExpo');

const IOS_ONLY_PACKAGES = [
  '@expo/ui',
  'expo-widgets',
  'react-native-watch-connectivity',
  'subscription-store',
];
const ANDROID_ONLY_PACKAGES = ['lock-screen-notification'];

function listLinkedPackages(platform) {
  const runAutolinking = (command) =>
    JSON.parse(runExpo('autolinking', [command, '--platform', platform, '--json']));
  return [
    ...runAutolinking('resolve').modules.map((expoModule) => expoModule.packageName),
    ...Object.keys(runAutolinking('react-native-config').dependencies),
  ];
}

function checkPlatform(platform, expectedPackages, forbiddenPackages) {
  const linkedPackages = listLinkedPackages(platform);
  for (const name of expectedPackages) {
    assert.ok(linkedPackages.includes(name), `${name} is not linked on ${platform}.`);
  }
  for (const name of forbiddenPackages) {
    assert.ok(!linkedPackages.includes(name), `${name} must not be linked on ${platform}.`);
  }
}

function checkAutolinking() {
  checkPlatform('ios', IOS_ONLY_PACKAGES, ANDROID_ONLY_PACKAGES);
  checkPlatform('android', ANDROID_ONLY_PACKAGES, IOS_ONLY_PACKAGES);
  console.log('Autolinking: each platform links its own modules and none of the other.');
}

module.exports = { checkAutolinking };
