import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { VideoTile } from '@/components/media/VideoTile';
import { useMe } from '@/stores/session';
import { space, useIsDesktop } from '@/theme';

const hasVideo = (person) => person.videoLane !== null;

/** Everyone in the room: the host, then those on camera, then the rest. */
export function RoomTiles({ room, session }) {
  const me = useMe();
  const isDesktop = useIsDesktop();
  const ownCamera = useStore(session.localMedia, (media) => media.camera);
  const videos = useStore(session.remoteMedia, (media) => media.videos);
  const [host, ...attendees] = room.people;
  const ordered = [
    host,
    ...attendees.filter(hasVideo),
    ...attendees.filter((one) => !hasVideo(one)),
  ];

  function streamOf(person) {
    if (person.id === me.id) return ownCamera;
    return hasVideo(person) && person.connected ? videos[person.videoLane] : null;
  }

  function widthOf(person) {
    const isLarge = person === host && host.id !== me.id;
    if (isDesktop) return isLarge ? '50%' : '25%';
    return isLarge ? '100%' : '50%';
  }

  return (
    <View style={styles.grid}>
      {ordered.map((person) => (
        <View key={person.id} style={[styles.cell, { width: widthOf(person) }]}>
          <VideoTile
            name={person.id === me.id ? 'You' : person.displayName}
            photoUrl={person.photoUrl}
            stream={streamOf(person)}
            muted={!person.microphoneOn}
            mirrored={person.id === me.id}
            avatarSize={52}
            style={styles.tile}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  tile: { aspectRatio: 4 / 3 },
});
