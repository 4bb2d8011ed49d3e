import { Transaction } from '../../models/Transaction.js';
import { findPage } from '../../platform/paging.js';

const toView = ({ _id, type, amountCents, sessionId, receipt = null, createdAt }) => ({
  id: _id,
  type,
  amountCents,
  sessionId,
  receipt,
  createdAt,
});

export async function listMemberRows(userId, paging) {
  const { items, nextCursor } = await findPage(Transaction, { userId }, paging);
  return { items: items.map(toView), nextCursor };
}
