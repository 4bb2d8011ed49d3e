import * as Telecom from 'expo-callkit-telecom';

export const canChooseSpeaker = true;
export const setSpeaker = (on) => Telecom.setAudioSessionPortOverride(on);

/**
 * Puts a session on the phone's own call screen (CallKit or Telecom). That gives it the audio
 * route and keeps the app running while the phone is locked, so every session with sound needs
 * one. With `incoming`, the phone rings. `onAnswer`, `onEnd` and `onMute` report the buttons of
 * the phone's screen, a headset or a car.
 */
export function openSystemCall({ sessionId, person, hasVideo, incoming, onAnswer, onEnd, onMute }) {
  const participant = { id: person.id, displayName: person.displayName };
  let answered = false;
  let closed = false;

  async function register() {
    if (!incoming) return Telecom.startOutgoingCall(participant, { hasVideo });
    const event = { eventId: sessionId, serverCallId: sessionId, hasVideo, caller: participant };
    await Telecom.reportIncomingCall(event);
    return (await Telecom.getActiveCallSession()).id;
  }

  // The phone may refuse, as under Do Not Disturb. The app's own screen still works then.
  const registered = register().catch(() => null);
  const tell = (action) => registered.then((id) => id && action(id)).catch(() => {});
  const whenOurs = (handler) => (event) =>
    tell((id) => id === event.id && !closed && handler(event));

  const subscriptions = [
    Telecom.addCallAnsweredListener(
      whenOurs(({ requestId }) => {
        if (!answered) onAnswer();
        answered = true;
        // iOS starts the audio only after this, and a call connects only once audio flows.
        return Telecom.fulfillIncomingCallConnected(requestId);
      }),
    ),
    Telecom.addCallEndedListener(whenOurs(() => onEnd())),
    Telecom.addSetMutedActionListener(whenOurs(({ isMuted }) => onMute?.(isMuted))),
  ];

  return {
    /** Both sides have agreed to talk. */
    begin() {
      if (answered) return;
      answered = true;
      tell(incoming ? Telecom.answerCall : Telecom.reportOutgoingCallConnected);
    },
    setMuted: (muted) => tell((id) => Telecom.setMuted(id, muted)),
    /** `reason` is for the phone's call log: remoteEnded, unanswered, answeredElsewhere or failed. */
    close(reason = 'remoteEnded') {
      closed = true;
      subscriptions.forEach((subscription) => subscription.remove());
      tell((id) => Telecom.reportCallEnded(id, reason));
    },
  };
}
