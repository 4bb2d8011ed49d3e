const APP_GROUPS = 'com.apple.security.application-groups';

// iOS captures the screen only in an extension, which reaches the app through their shared group.
module.exports = (config) => ({
  type: 'broadcast-upload',
  name: 'ScreenShare',
  displayName: config.name,
  bundleIdentifier: config.ios.infoPlist.RTCScreenSharingExtension,
  deploymentTarget: '16.4',
  entitlements: { [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] },
});
