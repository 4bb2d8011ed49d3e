import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { VideoTile } from '@/components/media/VideoTile';
import { Section, Stack } from '@/components/ui';
import { useMe } from '@/stores/session';
import { space, useIsDesktop } from '@/theme';
import { AttendanceList } from './AttendanceList';

const hasVideo = (person) => person.videoLane !== null;

/** The host large, and beside or under them the attendees, those on camera first. */
export function AttendeeStage({ room, session }) {
  const isDesktop = useIsDesktop();
  const [host, ...attendees] = room.people;
  const ordered = [...attendees.filter(hasVideo), ...attendees.filter((one) => !hasVideo(one))];
  return (
    <Stack gap="sm" style={isDesktop && styles.across}>
      <Stack grow={isDesktop}>
        <Tiles people={[host]} columns={1} session={session} />
      </Stack>
      <Stack grow={isDesktop}>
        <Tiles people={ordered} columns={2} session={session} />
      </Stack>
    </Stack>
  );
}

/** Attendance comes beside or right after the cameras, so that its mute switches stay in reach. */
export function HostStage({ room, session }) {
  const isDesktop = useIsDesktop();
  const [host, ...attendees] = room.people;
  const onCamera = [host, ...attendees.filter(hasVideo)];
  const offCamera = attendees.filter((one) => !hasVideo(one));
  return (
    <Stack gap="lg" style={isDesktop && styles.across}>
      <Stack grow={isDesktop}>
        <Tiles people={onCamera} columns={Math.min(2, onCamera.length)} session={session} />
      </Stack>
      <Stack gap="lg" grow={isDesktop}>
        <AttendanceList room={room} />
        {offCamera.length > 0 && (
          <Section title="Camera off">
            <Tiles people={offCamera} columns={2} session={session} />
          </Section>
        )}
      </Stack>
    </Stack>
  );
}

function Tiles({ people, columns, session }) {
  const me = useMe();
  const ownCamera = useStore(session.localMedia, (media) => media.camera);
  const videos = useStore(session.remoteMedia, (media) => media.videos);

  function streamOf(person) {
    if (person.id === me.id) return ownCamera;
    return hasVideo(person) && person.connected ? videos[person.videoLane] : null;
  }

  return (
    <View style={styles.grid}>
      {people.map((person) => (
        <View key={person.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
          <VideoTile
            name={person.displayName}
            caption={person.id === me.id ? 'You' : undefined}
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
  across: { flexDirection: 'row' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  tile: { aspectRatio: 4 / 3 },
});
