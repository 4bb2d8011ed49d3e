// A browser's tabs share one sign-in. The browser drops a lock when its tab closes or reloads.
const lockName = (callId) => `call:${callId}`;

/** Marks a call as held by this tab until the returned function is called. */
export function claimForThisTab(callId) {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  navigator.locks.request(lockName(callId), () => held);
  return release;
}

export const isInAnotherTab = (callId) =>
  navigator.locks.request(lockName(callId), { ifAvailable: true }, (lock) => !lock);
