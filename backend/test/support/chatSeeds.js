import { randomUUID } from 'node:crypto';
import { FREE_MESSAGES } from '#common/chat.js';
import { Message } from '../../src/models/Message.js';
import { otherSide, updateSide } from '../../src/services/chat/sides.js';

const sideOf = (sender, recipient) => ({ userId: sender.id, partnerId: recipient.id });

/** Puts the counter where ten messages would leave it. */
export const useFreeMessages = (sender, recipient) =>
  updateSide(sideOf(sender, recipient), { $set: { freeUsed: FREE_MESSAGES } });

/**
 * Makes a new thread `length` messages long. The latest `readable` are sealed one by one; the rest
 * repeat the first one's envelope, so they have a real size and do not open.
 */
export async function fillThread(sender, recipient, length, { readable = 0 } = {}) {
  const { body } = await sender.say(recipient, 'Message 1');
  const first = await Message.findById(body.message.id).lean();
  const rest = [];
  for (let sequence = 2; sequence <= length; sequence++) {
    const { id = randomUUID(), envelope = first.envelope } =
      sequence > length - readable
        ? await sender.seal(recipient, { text: `Message ${sequence}` })
        : {};
    rest.push({ ...first, _id: id, sequence, envelope });
  }
  await Message.collection.insertMany(rest);

  const side = sideOf(sender, recipient);
  const latest = { lastSequence: length, lastMessageId: rest.at(-1)._id };
  await updateSide(side, { $set: latest });
  await updateSide(otherSide(side), { $set: { ...latest, unreadCount: length } });
}

/** How many of a model's documents MongoDB looks at while `work` runs. */
export async function documentsExamined(model, work) {
  const { db } = model.db;
  await db.command({ profile: 2 });
  await work().finally(() => db.command({ profile: 0 }));
  const profile = db.collection('system.profile');
  const operations = await profile.find({ ns: model.collection.collection.namespace }).toArray();
  await profile.drop();
  return operations.reduce((sum, { docsExamined = 0 }) => sum + docsExamined, 0);
}
