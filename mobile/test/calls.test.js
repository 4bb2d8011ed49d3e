import { mediaDevices } from '@livekit/react-native-webrtc';
import * as Telecom from 'expo-callkit-telecom';
import { useKeepAwake } from 'expo-keep-awake';
import { ExpoSpeechRecognitionModule as Speech } from 'expo-speech-recognition';
import { Linking, Platform } from 'react-native';
import CallScreen from '@/app/(member)/call/[id]';
import CallHistoryScreen from '@/app/(member)/calls';
import Calls from '@/background/Calls';
import { NotificationsBanner } from '@/components/calls/NotificationsBanner';
import { useCallStore } from '@/services/calls/callStore';
import { mergeLines } from '@/services/calls/notes';
import { startDictation } from '@/services/speech/dictation';
import { fakeCall } from './fakes/calls';
import { act, press, renderScreen, screen, waitFor } from './support';
import { router, server, setOffline, socket } from './support/standIns';

// Stand-ins for the phone's modules, shaped after their sources. Browser tests carry real media.
jest.mock('@livekit/react-native-webrtc', () => ({ RTCView: 'RTCView', mediaDevices: {} }));
jest.mock('@bsky.app/expo-translate-text', () => ({}));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler() {},
  getPermissionsAsync: async () => ({ status: 'denied' }),
}));
jest.mock('@/hooks/useThread', () => ({ useThread: () => ({}) }));
jest.mock('@/services/media/joinPeer', () => ({
  joinPeer: () => ({
    store: require('zustand').createStore(() => ({ status: 'connected', streams: {}, state: {} })),
    ...{ start() {}, share() {}, close() {} },
  }),
}));
jest.mock('expo-callkit-telecom', () => {
  const buttons = {};
  const listenerFor = (name) => (listener) => {
    buttons[name] = (event) => listener({ id: 'system-id', ...event });
    return { remove: () => delete buttons[name] };
  };
  const reports = ['reportIncomingCall', 'reportOutgoingCallConnected', 'reportCallEnded'];
  const requests = [
    'answerCall',
    'fulfillIncomingCallConnected',
    'setMuted',
    'setAudioSessionPortOverride',
  ];
  return {
    buttons,
    ...Object.fromEntries([...reports, ...requests].map((name) => [name, jest.fn()])),
    startOutgoingCall: async () => 'system-id',
    getActiveCallSession: async () => ({ id: 'system-id' }),
    addCallAnsweredListener: listenerFor('answer'),
    addCallEndedListener: listenerFor('end'),
    addSetMutedActionListener: listenerFor('mute'),
  };
});

let streams;
let denied;

beforeEach(() => {
  [streams, denied] = [[], []];
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  mediaDevices.getUserMedia = async (constraints) => {
    if (denied.some((kind) => constraints[kind])) throw { name: 'SecurityError' };
    const track = { stop() {}, addEventListener() {} };
    streams.push({
      constraints,
      track,
      getTracks: () => [track],
      toURL: () => 'url',
      release: jest.fn(),
    });
    return streams.at(-1);
  };
});

async function ringThisPhone() {
  await renderScreen(<Calls />);
  const call = fakeCall(server.data.me, { incoming: true });
  server.data.calls.push(call);
  await socket.emit('call.ringing', { payload: { ...call } });
  await screen.findByText('Incoming call');
  return call;
}

/** The Call screen of a video call that this phone placed 130 s ago. */
async function openActiveCall() {
  const connectedAt = new Date(Date.now() - 130_000).toISOString();
  const call = fakeCall(server.data.me, { kind: 'video', state: 'active', connectedAt });
  call.meter = {
    ...{ id: call.id, sessionId: call.id, kind: 'video', state: 'running', revision: 1 },
    ...{ payerId: call.caller.id, payeeId: call.expert.id, rateCents: 200, receipt: null },
    ...{
      runningSince: connectedAt,
      bankedMs: 0,
      earlierSeconds: 0,
      coveredMinutes: 2,
      freeMinutesHeld: 0,
    },
  };
  server.data.calls.push(call);
  server.data.wallet.freeMinutesLeft = 0;
  const screens = (
    <>
      <CallScreen />
      <Calls />
    </>
  );
  await renderScreen(screens, { params: { id: call.id } });
  await screen.findByText(/^2:\d\d$/);
  return call;
}

test('a call rings on the phone’s own screen, and is answered, muted and ended from there', async () => {
  const call = await ringThisPhone();
  expect(Telecom.reportIncomingCall).toHaveBeenCalledWith(
    expect.objectContaining({ caller: { id: call.caller.id, displayName: 'Elena Expert' } }),
  );
  await act(() => Telecom.buttons.answer({ requestId: 'request' }));
  await waitFor(() => expect(router.push).toHaveBeenCalledWith(`/call/${call.id}`));
  expect(Telecom.fulfillIncomingCallConnected).toHaveBeenCalledWith('request');
  expect(Telecom.answerCall).not.toHaveBeenCalled();
  expect(socket.sentOf('session.heartbeat')).toMatchObject([{ sessionId: call.id }]);

  await act(() => Telecom.buttons.mute({ isMuted: true }));
  expect(streams[0].track.enabled).toBe(false);
  await act(() => Telecom.buttons.end());
  await waitFor(() => expect(call.state).toBe('ended'));
  expect(streams[0].release).toHaveBeenCalled();
});

test('answering on another device stops the ringing here', async () => {
  const call = await ringThisPhone();
  const payload = { ...call, state: 'connecting', revision: 2, expertDeviceId: call.id };
  await socket.emit('call.accepted', { payload });
  expect(screen.queryByText('Incoming call')).toBeNull();
  expect(Telecom.reportCallEnded).toHaveBeenCalledWith('system-id', 'answeredElsewhere');
});

test('with the microphone denied a call is not accepted, and the screen leads to Settings', async () => {
  denied = ['audio'];
  const call = await ringThisPhone();
  await press('Accept');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await press('Decline');
  await waitFor(() => expect(call.reason).toBe('declined'));
  expect(server.requestsTo('acceptCall')).toEqual([]);
});

test('a call shows its cost and low balance, stays awake, and switches camera and speaker', async () => {
  await openActiveCall();
  expect(screen.getByTestId('running-cost')).toHaveTextContent('$4.00');
  expect(screen.getByText('Low balance')).toBeOnTheScreen();
  expect(useKeepAwake).toHaveBeenCalled();
  await press('Flip camera');
  expect(streams[1].release).toHaveBeenCalled();
  expect(streams[2].constraints.video).toMatchObject({
    facingMode: 'environment',
    height: { ideal: 720 },
  });
  await press('Speaker off');
  expect(Telecom.setAudioSessionPortOverride).toHaveBeenCalledWith(false);
});

test('a call is said to be transcribed only while one of its devices can do it', async () => {
  Speech.supportsOnDeviceRecognition = () => false;
  await openActiveCall();
  await press('Captions');
  await screen.findByText(/your words are not captioned/);
  expect(screen.getByText('This call is being transcribed')).toBeOnTheScreen();

  act(() => useCallStore.getState().session.peer.store.setState({ state: { noEngine: true } }));
  await screen.findByText('Captions are not available');
  expect(screen.queryByText(/being transcribed|Captions appear/)).toBeNull();
});

test('hanging up offline stops the media at once, and tells the server on reconnecting', async () => {
  const call = await openActiveCall();
  await setOffline();
  await socket.drop();
  await press('End');
  await screen.findByText('Billing stopped when you left.');
  for (const stream of streams) expect(stream.release).toHaveBeenCalled();
  expect(call.state).toBe('active');
  await setOffline(false);
  await waitFor(() => expect(call.state).toBe('ended'));
  expect(server.requestsTo('endCall')[0].body).toEqual({ reason: 'connection_lost' });
  expect(streams).toHaveLength(2);
});

test('the history marks missed calls, and denied notifications have their banner', async () => {
  server.data.calls.push(
    fakeCall(server.data.me, { incoming: true, state: 'missed', reason: 'unanswered' }),
  );
  const screens = (
    <>
      <CallHistoryScreen />
      <NotificationsBanner />
    </>
  );
  await renderScreen(screens);
  expect(await screen.findByText('Missed')).toBeOnTheScreen();
  expect(await screen.findByText(/missed calls will not ring/)).toBeOnTheScreen();
});

describe('speech recognition', () => {
  function dictate({ language, onDevice = true, version = 34 }) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    const locale = new Intl.DateTimeFormat().resolvedOptions().locale;
    return new Promise((resolve) => {
      Object.assign(Speech, {
        supportsOnDeviceRecognition: () => onDevice,
        getSupportedLocales: async () => ({
          locales: [locale, 'sw-KE'],
          installedLocales: [locale],
        }),
        androidTriggerOfflineModelDownload: async () => ({ status: 'download_scheduled' }),
        addListener: () => ({ remove() {} }),
        start: resolve,
      });
      startDictation({
        language: language ?? locale.slice(0, 2),
        onUnavailable: () => resolve('refused'),
      });
    });
  }

  test('starts only where the audio stays on the phone', async () => {
    expect(await dictate({})).toMatchObject({ requiresOnDeviceRecognition: true });
    expect(await dictate({ onDevice: false })).toBe('refused');
    expect(await dictate({ language: 'sw' })).toBe('refused');
    if (Platform.OS === 'android') expect(await dictate({ version: 32 })).toBe('refused');
  });
});

test('a transcript is in spoken order, holds a line once and stops at its size', () => {
  const line = (at, text = 'Hello') => ({ at, speakerId: 'a', text });
  expect(mergeLines([line(3), line(1)], [line(2), line(3)])).toEqual({
    transcript: [line(1), line(2), line(3)],
    isCut: false,
  });
  const long = Array.from({ length: 200 }, (_, at) => line(at, '語'.repeat(1000)));
  const { transcript, isCut } = mergeLines([], long);
  expect([isCut, transcript.length]).toEqual([true, 161]);
});
