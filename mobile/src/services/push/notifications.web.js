const statusOf = (permission = 'denied') =>
  permission === 'default' ? 'undetermined' : permission;

/** Each resolves with granted, denied or undetermined. */
export const readPermission = async () => statusOf(globalThis.Notification?.permission);
export const askPermission = async () =>
  statusOf(await globalThis.Notification?.requestPermission());

/** Returns a function that takes the notification away. */
export function showNotification({ title, ...options }) {
  try {
    const notification = new Notification(title, options);
    notification.onclick = () => window.focus();
    return () => notification.close();
  } catch {
    // Phone browsers have no page notifications. What the page itself shows remains.
    return () => {};
  }
}
