import * as Notifications from 'expo-notifications';

const SHOWN = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true };
Notifications.setNotificationHandler({ handleNotification: async () => SHOWN });

/** Each resolves with granted, denied or undetermined. */
export const readPermission = async () => (await Notifications.getPermissionsAsync()).status;
export const askPermission = async () => (await Notifications.requestPermissionsAsync()).status;

export const showNotification = ({ tag, title, body }) =>
  Notifications.scheduleNotificationAsync({
    identifier: tag,
    content: { title, body },
    trigger: null,
  });
