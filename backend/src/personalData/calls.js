import { Call, CallNotes } from '../models/Call.js';
import { findLiveCall, involving } from '../services/calls/callRecords.js';
import { hangUp } from '../services/calls/ending.js';

export async function onClosure(userId) {
  const call = await findLiveCall(userId);
  if (call) await hangUp({ userId, id: call._id, reason: 'hung_up' });
}

export default [
  // A call holds only ids and the receipt, and is the other person's record too.
  { model: Call, owned: involving, erase: 'keep' },
  { model: CallNotes, owned: (userId) => ({ userId }), erase: 'delete' },
];
