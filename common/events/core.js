/** Event names carry no schemas, so the app's first page loads without the schema library. */
export const CORE_EVENTS = {
  /** App to server, every 15 s. Answered with `{ live }`. */
  heartbeat: 'session.heartbeat',
  /** Server to both sides, not stored: the payload is a meter. */
  meterChanged: 'meter.changed',
  /** Server to the owner, not stored: the payload is a wallet. */
  walletChanged: 'wallet.changed',
};
