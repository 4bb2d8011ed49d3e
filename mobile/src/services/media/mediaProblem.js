import { openDeviceSettings } from '../deviceSettings';

const DENIED = {
  microphone: 'Microphone access is denied, so calls and video are unavailable.',
  camera: 'Camera access is denied, so video is unavailable.',
};

/** What to tell the member about local media's `problem`, and the `action` that can mend it. */
export function describeMediaProblem({ device, reason }) {
  if (reason === 'denied') {
    return {
      message: DENIED[device],
      action: { title: 'Open settings', onPress: openDeviceSettings },
    };
  }
  if (reason === 'insecure') {
    return { message: `A browser shares the ${device} only with an https:// address.` };
  }
  if (device === 'screen') return { message: 'The screen could not be shared. Try again.' };
  return { message: `The ${device} is missing, or another app is using it.` };
}
