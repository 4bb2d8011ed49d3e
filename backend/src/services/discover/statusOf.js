/** `available` is the earner's own toggle; `seated` means that they are in a timed session. */
export function statusOf({ available, connected, seated }) {
  if (seated) return 'busy';
  return available && connected ? 'available' : 'offline';
}
