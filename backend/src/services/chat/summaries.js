import { ChatSide } from '../../models/ChatSide.js';
import { notFound } from '../../platform/errors.js';
import { sideIdOf } from './sides.js';

export async function findSummary(side) {
  const stored = await ChatSide.findById(sideIdOf(side)).select('summary').lean();
  return { summary: stored?.summary ?? null };
}

export async function saveSummary(side, summary) {
  const { matchedCount } = await ChatSide.updateOne({ _id: sideIdOf(side) }, { summary });
  if (matchedCount === 0) throw notFound('chat');
}
