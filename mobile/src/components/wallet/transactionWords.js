const SESSION_NAMES = {
  call: 'Call',
  video: 'Video call',
  chat: 'Chat',
  room: 'Room',
  work: 'Work session',
};

const MOVEMENTS = {
  topup: { icon: 'add', title: 'Top-up', automatic: 'Auto-recharge' },
  payout: { icon: 'business-outline', title: 'Payout', returned: 'Failed payout returned' },
  refund: { icon: 'arrow-undo-outline', title: 'Refund', returned: 'Failed refund returned' },
  fee: { icon: 'remove', title: 'Fee' },
};

const SESSION_ICONS = {
  call: 'call-outline',
  video: 'videocam-outline',
  chat: 'chatbubble-outline',
  room: 'people-outline',
  work: 'briefcase-outline',
};

/** The `{ icon, title }` of a ledger row. */
export function transactionWords({ type, note, receipt, counterpart }) {
  const withWhom = counterpart ? ` with ${counterpart.displayName}` : '';
  if (receipt) {
    return { icon: SESSION_ICONS[receipt.kind], title: SESSION_NAMES[receipt.kind] + withWhom };
  }
  const words = MOVEMENTS[type];
  const title = words[note] ?? words.title;
  return { icon: words.icon, title: counterpart ? `${title} of a session${withWhom}` : title };
}
