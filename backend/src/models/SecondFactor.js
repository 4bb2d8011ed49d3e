import { counter, defineModel, required } from '../platform/defineModel.js';

/** An authenticator, under the account's id. It counts once `User.twoFactor` is set. */
export const SecondFactor = defineModel('SecondFactor', {
  lockedSecret: required(String),
  // The 30-second step of the last code accepted. No code up to it works again.
  lastStep: counter,
  recoveryHashes: [String],
  failures: counter,
  waitUntil: Date,
});
