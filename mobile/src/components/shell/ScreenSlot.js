export const stackOptions = { headerShown: false };

/** A phone's navigator hides covered screens by itself. See ScreenSlot.web.js. */
export const ScreenSlot = ({ children }) => children;
