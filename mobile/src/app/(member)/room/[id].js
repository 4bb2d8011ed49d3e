import { useLocalSearchParams } from 'expo-router';
import { InRoom } from '@/components/rooms/InRoom';
import { RoomLobby } from '@/components/rooms/RoomLobby';
import { QueryState, Screen } from '@/components/ui';
import { useRoom } from '@/hooks/useRoom';

export default function RoomScreen() {
  const { query, session } = useRoom(useLocalSearchParams().id);
  const room = query.data;
  if (room) return session ? <InRoom room={room} session={session} /> : <RoomLobby room={room} />;
  return (
    <Screen title="Room">
      <QueryState query={query} />
    </Screen>
  );
}
