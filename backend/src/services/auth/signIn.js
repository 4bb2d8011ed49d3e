import { User } from '../../models/User.js';
import { inTransaction } from '../../platform/transaction.js';
import { createAccount } from '../members/accounts.js';
import { addDevice, tokensFor } from './devices.js';
import { checkSignInCode, useUpSignInCode } from './signInCodes.js';

/** The first sign-in with an address creates its account. */
export async function signIn({ email, code, deviceName }) {
  await checkSignInCode(email, code);
  return inTransaction(async () => {
    await useUpSignInCode(email, code);
    const user = (await User.findOne({ email }).lean()) ?? (await createAccount({ email }));
    return tokensFor(await addDevice(user._id, deviceName));
  });
}
