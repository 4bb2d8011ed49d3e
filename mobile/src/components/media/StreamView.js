import { RTCView } from '@livekit/react-native-webrtc';
import { StyleSheet } from 'react-native';

/** A stream's picture, filling its parent. `onTop` is for a tile that overlaps another. */
export function StreamView({ stream, label, fit = 'cover', mirrored = false, onTop = false }) {
  return (
    <RTCView
      accessibilityLabel={label}
      streamURL={stream.toURL()}
      objectFit={fit}
      mirror={mirrored}
      zOrder={onTop ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
