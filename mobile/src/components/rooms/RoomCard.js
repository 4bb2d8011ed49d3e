import { router } from 'expo-router';
import { isFull } from '#common/rooms.js';
import { Avatar, Badge, Card, Row, Stack, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { describeSeats } from '@/services/rooms/wording';

export function RoomCard({ room }) {
  return (
    <Card onPress={() => router.push(`/room/${room.id}`)}>
      <RoomSummary room={room} />
    </Card>
  );
}

/** Title, host, rate, time and seats. */
export function RoomSummary({ room }) {
  const format = useFormat();
  return (
    <>
      <Text variant="subheading">{room.title}</Text>
      <Row gap="md">
        <Avatar person={room.host} />
        <Stack grow>
          <Text variant="small" tone="secondary" numberOfLines={2}>
            Hosted by {room.host.displayName}
          </Text>
        </Stack>
        <Text variant="subheading" tone="accent">
          {format.rate(room.rateCents)}
        </Text>
      </Row>
      <Row wrap>
        {room.state === 'live' && <Badge title="Live now" icon="radio" tone="success" />}
        {room.state === 'scheduled' && (
          <Badge title={format.when(room.startAt)} icon="time-outline" />
        )}
        {room.state === 'ended' ? (
          <Badge title="Ended" />
        ) : (
          <Badge
            title={describeSeats(room)}
            icon="people-outline"
            tone={isFull(room) ? 'warning' : undefined}
          />
        )}
      </Row>
    </>
  );
}
