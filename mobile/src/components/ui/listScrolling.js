/** FlashList's props for a phone, where it scrolls by itself. See listScrolling.web.js. */
export const listScrolling = { keyboardShouldPersistTaps: 'handled' };
