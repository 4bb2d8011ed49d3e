/** What each kind of envelope is bound to. Whoever seals, checks or opens one uses the same. */

export const messageAddress = ({ id, senderId, recipientId }) => ({
  purpose: 'message',
  senderId,
  recipientId,
  id,
});

export const chatSummaryAddress = (ownerId, partnerId) => ({
  purpose: 'chat-summary',
  senderId: ownerId,
  recipientId: ownerId,
  id: partnerId,
});
