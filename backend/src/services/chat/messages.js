import { CHAT_EVENTS } from '#common/events/chat.js';
import { ChatSide } from '../../models/ChatSide.js';
import { Message } from '../../models/Message.js';
import { inTransaction } from '../../platform/transaction.js';
import { publish } from '../../realtime/events.js';
import { sideIdOf, threadIdOf } from './sides.js';

export function toMessageView(message) {
  const { _id, sequence, senderId, recipientId, envelope, chargeCents, sentAt } = message;
  const fileId = message.fileId ?? null;
  return { id: _id, sequence, senderId, recipientId, envelope, fileId, chargeCents, sentAt };
}

export async function listMessages(side, { cursor, limit }) {
  const found = await Message.find({
    threadId: threadIdOf(side),
    ...(cursor !== undefined && { sequence: { $lt: cursor } }),
  })
    .sort({ sequence: -1 })
    .limit(limit)
    .lean();
  const earliest = found.at(-1)?.sequence;
  return { items: found.map(toMessageView), nextCursor: earliest > 1 ? String(earliest) : null };
}

export function markRead(side, sequence) {
  return inTransaction(async () => {
    const _id = sideIdOf(side);
    const stored = await ChatSide.findById(_id).select('-summary').lean();
    const readSequence = Math.min(sequence, stored?.lastSequence ?? 0);
    if (!stored || readSequence <= stored.readSequence) return;

    const unreadCount = await Message.countDocuments({
      threadId: threadIdOf(side),
      sequence: { $gt: readSequence },
      recipientId: side.userId,
    }).hint({ threadId: 1, sequence: -1 });
    await ChatSide.updateOne({ _id }, { readSequence, unreadCount });
    const payload = { partnerId: side.partnerId };
    await publish(side.userId, { type: CHAT_EVENTS.threadChanged, payload });
  });
}
