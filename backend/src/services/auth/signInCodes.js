import { randomInt } from 'node:crypto';
import { SignInCode } from '../../models/SignInCode.js';
import { clock, DAY, MINUTE } from '../../platform/clock.js';
import { Refusal, tooManyRequests } from '../../platform/errors.js';
import { log } from '../../platform/log.js';
import { isSameSecret, keyedHash } from '../../platform/secrets.js';
import { inTransaction } from '../../platform/transaction.js';
import { sendMail } from '../../providers/mail.js';

const LIFETIME_MS = 10 * MINUTE;
const MAX_TRIES = 5;
const SEND_LIMITS = [
  { codes: 5, withinMs: 15 * MINUTE },
  { codes: 20, withinMs: DAY },
];

const idFor = (email) => keyedHash('sign-in address', email);
const hashOf = (email, code) => keyedHash('sign-in code', `${email} ${code}`);
const refused = (code, message) => new Refusal(401, code, message);
const expired = () =>
  refused('code_expired', 'That code has expired or was used. Ask for a new one.');

function assertMaySend(sentAt) {
  for (const { codes, withinMs } of SEND_LIMITS) {
    const waitMs = sentAt.at(-codes) - clock.ago(withinMs);
    if (waitMs > 0) throw tooManyRequests(waitMs);
  }
}

export async function sendSignInCode(email) {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await inTransaction(async () => {
    const { sentAt = [] } = (await SignInCode.findById(idFor(email)).lean()) ?? {};
    assertMaySend(sentAt);
    const fresh = {
      codeHash: hashOf(email, code),
      expiresAt: clock.after(LIFETIME_MS),
      tries: 0,
      sentAt: [...sentAt.filter((time) => time > clock.ago(DAY)), clock.now()],
      storedAt: new Date(),
    };
    await SignInCode.updateOne({ _id: idFor(email) }, fresh, { upsert: true });
  });

  await sendMail({
    to: email,
    subject: `Your sign-in code is ${code}`,
    text: `Enter ${code} in Pay Per Minute Expert to sign in. It works once, for ten minutes.\n\nIf you did not ask for it, ignore this message.\n`,
  }).catch((error) => {
    log.error({ reason: error.code }, 'A sign-in code could not be mailed');
    throw new Refusal(503, 'mail_failed', 'We could not send the e-mail. Try again in a moment.');
  });
}

/** Refuses a wrong code, which spends one of the five tries. A right one stays usable. */
export async function checkSignInCode(email, code) {
  // The try is counted before the comparison, so guesses sent at once get no extra ones.
  const stored = await SignInCode.findOneAndUpdate(
    { _id: idFor(email), expiresAt: { $gt: clock.now() } },
    { $inc: { tries: 1 } },
    { returnDocument: 'after' },
  ).lean();
  if (!stored) throw expired();

  const triesLeft = MAX_TRIES - stored.tries;
  if (triesLeft >= 0 && isSameSecret(stored.codeHash, hashOf(email, code))) {
    // The right code may have to come again with a second factor, so it gets its try back.
    await SignInCode.updateOne(
      { _id: stored._id, codeHash: stored.codeHash },
      { $inc: { tries: -1 } },
    );
    return;
  }
  if (triesLeft <= 0) throw refused('too_many_tries', 'Too many wrong codes. Ask for a new one.');
  const left = triesLeft === 1 ? '1 try' : `${triesLeft} tries`;
  throw refused('wrong_code', `That code is not right. You have ${left} left.`);
}

export async function useUpSignInCode(email, code) {
  const { modifiedCount } = await SignInCode.updateOne(
    { _id: idFor(email), codeHash: hashOf(email, code) },
    { $unset: { codeHash: 1, expiresAt: 1 } },
  );
  if (modifiedCount === 0) throw expired();
}
