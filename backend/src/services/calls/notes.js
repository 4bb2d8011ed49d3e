import { CallNotes } from '../../models/Call.js';
import { conflict } from '../../platform/errors.js';
import { requireOwnCall } from './callRecords.js';

const notesId = (callId, userId) => `${callId}:${userId}`;

export async function findNotes({ userId, callId }) {
  await requireOwnCall(userId, callId);
  const notes = await CallNotes.findById(notesId(callId, userId)).lean();
  return { envelope: notes?.envelope ?? null };
}

export async function saveNotes({ userId, callId, envelope }) {
  const call = await requireOwnCall(userId, callId);
  if (!call.connectedAt) throw conflict('not_connected', 'That call did not connect.');
  const notes = { callId, userId, envelope };
  await CallNotes.replaceOne({ _id: notesId(callId, userId) }, notes, { upsert: true });
}
