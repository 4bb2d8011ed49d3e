import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiError } from '../api';
import { joinPeer } from '../media/joinPeer';
import { createLocalMedia } from '../media/localMedia';
import { describeMediaProblem } from '../media/mediaProblem';
import { getMe } from '../session';
import { keepAlive } from '../socket';
import { createCaptions } from './captions';
import { sideOf } from './sides';
import { claimForThisTab } from './tabClaim';

const REPORT_AGAIN_MS = 1500;
const SWITCHES_KEY = 'callSwitches';

/** A reload must not switch on a microphone or camera that was off. */
async function startingSwitches({ id, kind }) {
  const kept = JSON.parse(await AsyncStorage.getItem(SWITCHES_KEY));
  return id && kept?.id === id ? kept : { muted: false, camera: kind === 'video' };
}

/** A call needs the microphone. Without the camera, a video call goes on as sound. */
export async function openCallMedia(call) {
  const { muted, camera } = await startingSwitches(call);
  const localMedia = createLocalMedia();
  const { setMicrophone, setCamera, setMuted } = localMedia.getState();
  setMuted(muted);
  if (!(await setMicrophone(true))) {
    const problem = describeMediaProblem(localMedia.getState().problem);
    throw new ApiError({ code: 'media_blocked', ...problem });
  }
  await setCamera(camera);
  return localMedia;
}

/**
 * This device's part in one call: media, heartbeats and captions. It lives outside React, so the
 * call goes on while the member looks at other screens. `follow` takes each new copy of the call.
 */
export function createCallSession({ call, localMedia, systemCall, onFlowing, onRefused, onOver }) {
  const { isCaller, partner } = sideOf(call, getMe());
  const peer = joinPeer({
    sessionId: call.id,
    partnerId: partner.id,
    offers: isCaller,
    localMedia,
    waits: true,
  });
  const captions = createCaptions({ call, partner, peer, localMedia });
  const releaseTab = claimForThisTab(call.id);
  // A lost reply is made up for by the next event or reconnection.
  const beat = () => keepAlive(call.id, () => onOver().catch(() => {}));
  let stopHeartbeats = beat();
  let reportTimer = null;
  let closed = false;

  function reportFlowing() {
    onFlowing().catch(() => closed || (reportTimer = setTimeout(reportFlowing, REPORT_AGAIN_MS)));
  }

  const stopFollowingPeer = peer.store.subscribe(({ status, flowing }, before) => {
    if (flowing && !before.flowing) reportFlowing();
    if (status === before.status) return;
    if (status === 'refused') return onRefused().catch(() => {});
    // Heartbeats vouch for the media too: without it they stop, and so does the billing.
    stopHeartbeats();
    stopHeartbeats = beat();
    if (status === 'reconnecting') stopHeartbeats();
  });

  const stopFollowingMedia = localMedia.subscribe(({ muted, camera }, before) => {
    if (muted !== before.muted) systemCall.setMuted(muted);
    AsyncStorage.setItem(SWITCHES_KEY, JSON.stringify({ id: call.id, muted, camera: !!camera }));
  });

  function follow({ state }) {
    if (state === 'ringing') return;
    systemCall.begin();
    peer.start();
  }

  function close() {
    closed = true;
    clearTimeout(reportTimer);
    [stopFollowingPeer, stopFollowingMedia, stopHeartbeats, releaseTab].forEach((stop) => stop());
    captions.close();
    peer.close();
    localMedia.getState().close();
    systemCall.close();
  }

  follow(call);
  return { callId: call.id, localMedia, peer, captions, follow, close };
}
