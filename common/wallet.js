export const MIN_TOP_UP_CENTS = 100;
export const MAX_TOP_UP_CENTS = 100_000;
export const MIN_PAYOUT_CENTS = 2500;

/** How the local payment provider answers one member. */
export const TEST_CARD_LABELS = { approves: 'Approve', declines: 'Decline', timesOut: 'Time out' };
