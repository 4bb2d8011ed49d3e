import { ScreenCapturePickerView } from '@livekit/react-native-webrtc';
import { useEffect, useRef } from 'react';
import { NativeModules, findNodeHandle } from 'react-native';

const OUT_OF_SIGHT = { position: 'absolute', width: 1, height: 1, opacity: 0 };
const askedFor = new WeakSet();

/** An iPhone's screen stream stays empty until the member starts a broadcast in Apple's dialog. */
export function BroadcastPicker({ stream }) {
  const picker = useRef(null);
  useEffect(() => {
    if (askedFor.has(stream)) return;
    askedFor.add(stream);
    NativeModules.ScreenCapturePickerViewManager.show(findNodeHandle(picker.current));
  }, [stream]);
  return <ScreenCapturePickerView ref={picker} style={OUT_OF_SIGHT} />;
}
