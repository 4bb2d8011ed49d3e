import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { MediaProblemBanner } from '@/components/media/MediaProblemBanner';
import { VideoTile } from '@/components/media/VideoTile';
import { Notice } from '@/components/ui';

/** The partner's screen while they share it, and any trouble with sharing. */
export function SharedScreen({ link, partner }) {
  const { state, streams, status } = useStore(link.peer.store);
  const problem = useStore(link.localMedia, (media) => media.problem);
  return (
    <>
      <MediaProblemBanner problem={problem} />
      {status === 'refused' && (
        <Notice
          tone="danger"
          message="Screen sharing is off: the connection could not be verified."
        />
      )}
      {state.screen && (
        <VideoTile
          name={`${partner.displayName}’s screen`}
          stream={streams.screen}
          fit="contain"
          style={styles.tile}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1.2, minHeight: 120 } });
