import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { VideoTile } from '@/components/media/VideoTile';
import { space } from '@/theme';
import { light } from '@/theme/colors';

/** The partner, or their shared screen, with the other pictures small in a corner. */
export function CallStage({ partner, session }) {
  const { streams, state } = useStore(session.peer.store);
  const own = useStore(session.localMedia);
  const partnerTile = {
    name: partner.displayName,
    photoUrl: partner.photoUrl,
    stream: state.camera ? streams.camera : null,
  };
  const main = state.screen
    ? { name: `${partner.displayName}’s screen`, stream: streams.screen, fit: 'contain' }
    : partnerTile;

  return (
    <View style={styles.stage}>
      <VideoTile {...main} muted={state.muted} avatarSize={112} style={styles.fill} />
      <View style={styles.corner}>
        {state.screen && state.camera && <VideoTile {...partnerTile} onTop style={styles.small} />}
        {own.camera && (
          <VideoTile
            name="You"
            stream={own.camera}
            mirrored={own.facing === 'user'}
            onTop
            style={styles.small}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, minHeight: 180 },
  fill: { flex: 1 },
  corner: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    flexDirection: 'row',
    gap: space.sm,
  },
  small: { width: 96, height: 128, borderWidth: 2, borderColor: light.card },
});
