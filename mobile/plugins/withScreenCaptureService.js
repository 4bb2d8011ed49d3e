const { AndroidConfig, withMainApplication } = require('expo/config-plugins');

const ENABLE =
  'com.oney.WebRTCModule.WebRTCModuleOptions.getInstance().enableMediaProjectionService = true';
const ANCHOR = 'super.onCreate()';

/** Android shares the screen only from a foreground service, which the WebRTC library leaves off. */
module.exports = function withScreenCaptureService(config) {
  const permitted = AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_MEDIA_PROJECTION',
  ]);
  return withMainApplication(permitted, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ENABLE)) {
      mod.modResults.contents = contents.replace(ANCHOR, `${ANCHOR}\n    ${ENABLE}`);
    }
    return mod;
  });
};
