import { StyleSheet, View } from 'react-native';
import { Avatar, Badge } from '@/components/ui';
import { radius, space } from '@/theme';
import { dark } from '@/theme/colors';
import { StreamView } from './StreamView';

/**
 * One person's picture, or their avatar while `stream` is null. Size it with `style`. The other
 * props are StreamView's: `fit` is cover or contain, and `mirrored` suits one's own camera.
 */
export function VideoTile({
  name,
  caption = name,
  photoUrl,
  stream,
  muted,
  avatarSize = 72,
  style,
  ...view
}) {
  return (
    <View role="group" aria-label={caption} style={[styles.tile, style]}>
      {stream ? (
        <StreamView stream={stream} label={`Video of ${caption}`} {...view} />
      ) : (
        <Avatar person={{ displayName: name, photoUrl }} size={avatarSize} />
      )}
      <View style={styles.tags}>
        <Badge title={caption} style={styles.name} />
        {muted && <Badge title="Muted" icon="mic-off" tone="danger" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: dark.field,
  },
  tags: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    gap: space.xs,
  },
  name: { flexShrink: 1 },
});
