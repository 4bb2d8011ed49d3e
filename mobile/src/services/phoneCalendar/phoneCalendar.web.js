// A browser has no calendars of its own; it connects them by address or file.
export const hasPhoneCalendar = false;

export const askForAccess = async () => false;
export const hasAccess = async () => false;
export const readBusyTimes = async () => [];
export const writeBookings = async () => {};
export const removeBookings = async () => {};
