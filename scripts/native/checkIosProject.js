const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const { ios } = require('../../app.json').expo;

const XCODE_PROJECT = 'Pushback.xcodeproj/project.pbxproj';
const INFO_PLIST = 'Pushback/Info.plist';
const ENTITLEMENTS = 'Pushback/Pushback.entitlements';

const EXPECTED_TEXTS = [
  [XCODE_PROJECT, 'PushbackWatch.app in Embed Watch Content'],
  [XCODE_PROJECT, `WKCompanionAppBundleIdentifier = ${ios.bundleIdentifier};`],
  [XCODE_PROJECT, 'ExpoWidgetsTarget.appex in Embed Foundation Extensions'],
  [XCODE_PROJECT, 'period_end.wav in Resources'],
  ['ExpoWidgetsTarget/index.swift', 'WidgetLiveActivity()'],
  [INFO_PLIST, 'NSSupportsLiveActivities'],
  [ENTITLEMENTS, 'com.apple.developer.usernotifications.time-sensitive'],
  [ENTITLEMENTS, 'com.apple.security.application-groups'],
];

const FORBIDDEN_TEXTS = [
  [INFO_PLIST, 'NSMicrophoneUsageDescription'],
  [INFO_PLIST, 'NSPhotoLibrary'],
  [INFO_PLIST, 'UIBackgroundModes'],
  [ENTITLEMENTS, 'aps-environment'],
  ['ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements', 'aps-environment'],
];

function checkIosProject(iosDirectory) {
  const readFile = (file) => fs.readFileSync(path.join(iosDirectory, file), 'utf8');
  for (const [file, text] of EXPECTED_TEXTS) {
    assert.ok(readFile(file).includes(text), `ios/${file} lacks "${text}".`);
  }
  for (const [file, text] of FORBIDDEN_TEXTS) {
    assert.ok(!readFile(file).includes(text), `ios/${file} must not contain "${text}".`);
  }
  console.log('iOS: watch app and widget extension embedded; no microphone or push capability.');
}

module.exports = { checkIosProject };
