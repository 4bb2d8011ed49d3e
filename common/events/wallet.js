export const WALLET_EVENTS = {
  /** Server to the owner, stored: `{ amountCents, succeeded }` once an auto-recharge has an answer. */
  recharged: 'wallet.recharged',
};
