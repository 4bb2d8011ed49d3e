import { counter, defineModel } from '../platform/defineModel.js';

/** Keyed by a hash of the address, so that it names nobody. */
export const SignInCode = defineModel(
  'SignInCode',
  { codeHash: String, expiresAt: Date, tries: counter, sentAt: [Date], storedAt: Date },
  { indexes: [[{ storedAt: 1 }, { expireAfterSeconds: 24 * 3600 }]] },
);
