/** What stands in for a message that did not open, by the reason. */
export const UNREADABLE_TEXT = {
  not_for_this_device: 'Encrypted for your other devices',
  tampered: 'This message was changed after it was sent, so it is not shown',
  newer_version: 'This version of the app cannot show this message',
};
