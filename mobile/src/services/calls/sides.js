/** A call from one member's point of view. */
export function sideOf(call, me) {
  const isCaller = call.caller.id === me.id;
  return {
    isCaller,
    partner: isCaller ? call.expert : call.caller,
    isIncoming: !isCaller && call.state === 'ringing',
    isOnThisDevice: (isCaller ? call.callerDeviceId : call.expertDeviceId) === me.deviceId,
  };
}
