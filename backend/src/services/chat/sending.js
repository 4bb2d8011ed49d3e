import { coverOfNextMessage, PAID_WINDOW_MS } from '#common/chat.js';
import { messageAddress } from '#common/encryption/addresses.js';
import { isIntact } from '#common/encryption/envelope.js';
import { keyIdOf } from '#common/encryption/identity.js';
import { CHAT_EVENTS } from '#common/events/chat.js';
import { formatMoney } from '#common/money.js';
import { settings } from '../../config/settings.js';
import { Message } from '../../models/Message.js';
import { clock } from '../../platform/clock.js';
import { newId } from '../../platform/defineModel.js';
import { conflict, invalid } from '../../platform/errors.js';
import { inTransaction } from '../../platform/transaction.js';
import { publish } from '../../realtime/events.js';
import { findCurrentKeys } from '../keys/directory.js';
import { assertCanContact } from '../members/contact.js';
import { chargeOneMinute } from '../metering/meter.js';
import { attachFile } from './files.js';
import { toMessageView } from './messages.js';
import { findSides, findTerms, termsOf, threadIdOf, updateSide } from './sides.js';

const senderSide = ({ senderId, recipientId }) => ({ userId: senderId, partnerId: recipientId });

async function findEarlierCopy({ id, senderId, recipientId }) {
  const copy = await Message.findById(id).lean();
  if (!copy) return null;
  if (copy.senderId !== senderId || copy.recipientId !== recipientId) {
    throw conflict('id_in_use', 'Another message has that id.');
  }
  const terms = await findTerms(await findSides(senderSide(copy)));
  return { message: toMessageView(copy), terms };
}

/** Nobody pays for a message that cannot be read, and a signed-out device is sealed for no more. */
async function assertReadable(draft) {
  const { senderId, recipientId, deviceId, envelope } = draft;
  const keys = await findCurrentKeys([senderId, recipientId]);
  if (keys.find((key) => key._id === deviceId)?.keyId !== keyIdOf(envelope.senderKeys)) {
    throw conflict('device_key_unknown', 'Publish this device’s key before sending.');
  }
  if (!keys.some(({ userId, kind }) => userId === recipientId && kind === 'device')) {
    throw conflict('no_recipient_device', 'They are not signed in on any device yet.');
  }
  const listOf = (items) => [...new Set(items.map(({ keyId }) => keyId))].sort().join();
  if (listOf(keys) !== listOf(envelope.recipients)) {
    throw conflict('keys_changed', 'The devices in this chat have changed. Seal it again.');
  }
  if (!isIntact(envelope, messageAddress(draft))) {
    throw invalid({ envelope: 'The message was changed after it was signed.' });
  }
}

/** Charges a minute when one is due. Gives the charge, and what changes on the sender's side. */
async function bill(draft, terms, own) {
  const cover = coverOfNextMessage(terms, clock.now());
  if (cover === 'free_message') return { chargeCents: 0, changes: { freeUsed: own.freeUsed + 1 } };
  if (cover !== 'new_window') return { chargeCents: 0, changes: {} };

  const { rateCents } = terms;
  if (rateCents > (draft.acceptedRateCents ?? 0)) {
    const message = `Messages now cost ${formatMoney(rateCents, settings.CURRENCY)} a minute.`;
    throw conflict('rate_changed', message, { quote: { rateCents } });
  }
  const { receipt } = await chargeOneMinute({
    kind: 'chat',
    sessionId: threadIdOf(own),
    payerId: draft.senderId,
    payeeId: draft.recipientId,
    rateCents,
  });
  const changes = { windowEndsAt: clock.after(PAID_WINDOW_MS), lastPaidRateCents: rateCents };
  return { chargeCents: receipt.chargeCents, changes };
}

async function store(draft) {
  const { id, senderId, recipientId, envelope, fileId } = draft;
  const { own, theirs } = await findSides(senderSide(draft));
  const sequence = own.lastSequence + 1;
  const latest = { lastSequence: sequence, lastMessageId: id, activityId: newId() };
  // First, so that of two sends at once the later starts over before it has done more.
  await updateSide(theirs, { $set: latest, $inc: { unreadCount: 1 } });

  if (fileId) await attachFile(own, fileId);
  const terms = await findTerms({ own, theirs });
  const { chargeCents, changes } = await bill(draft, terms, own);
  const opening = sequence === 1 && { openedThread: true };
  await updateSide(own, { $set: { ...latest, ...changes, ...opening } });

  const message = await Message.create({
    ...{ _id: id, threadId: threadIdOf(own), sequence },
    ...{ senderId, recipientId, envelope, fileId, chargeCents },
  });
  for (const { userId, partnerId } of [own, theirs]) {
    const payload = { partnerId, messageId: id, senderId, sequence };
    await publish(userId, { type: CHAT_EVENTS.message, payload });
  }
  return {
    message: toMessageView(message),
    terms: termsOf({ own: { ...own, ...changes }, theirs }, terms.inLiveSession),
  };
}

/** A message that is sent again gets its first answer, whatever has changed since. */
export async function sendMessage(draft) {
  const earlier = await findEarlierCopy(draft);
  if (earlier) return earlier;
  await assertCanContact(draft.senderId, draft.recipientId);
  await assertReadable(draft);
  return inTransaction(async () => (await findEarlierCopy(draft)) ?? store(draft));
}
