/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'PushbackWatch',
  displayName: 'Pushback',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icons/default.png',
  frameworks: ['SwiftUI', 'WatchConnectivity'],
};
