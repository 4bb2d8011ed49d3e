import { UsedAllowance } from '../../models/Closure.js';
import { clock } from '../../platform/clock.js';
import { keyedHash } from '../../platform/secrets.js';
import { adjustWallet, findWallet, monthOf } from '../wallet/wallets.js';

const idFor = (email, month) => keyedHash('used allowance', `${month} ${email}`);

export async function rememberFreeMinutes({ _id, email }) {
  const month = monthOf(clock.now());
  const minutes = (await findWallet(_id)).freeMinutesUsed[month];
  if (!minutes) return;
  const used = { minutes, storedAt: new Date() };
  await UsedAllowance.updateOne({ _id: idFor(email, month) }, used, { upsert: true });
}

/** So that deleting an account and signing up again does not refill the month's free minutes. */
export async function carryOverFreeMinutes({ _id, email }) {
  const month = monthOf(clock.now());
  const used = await UsedAllowance.findByIdAndDelete(idFor(email, month)).lean();
  if (used) await adjustWallet(_id, { freeMinutesUsed: { [month]: used.minutes } });
}
