import { useMutation } from '@tanstack/react-query';
import { meterSeconds } from '#common/liveSession.js';
import { billableMinutes } from '#common/price.js';
import { Card, ErrorNotice, SwitchRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { muteAttendee } from '@/stores/room';

/** The host's live list: who joined when, their minutes, and a mute switch for each. */
export function AttendanceList({ room }) {
  const format = useFormat();
  const now = useNow();
  const [, ...attendees] = room.people;
  const mute = useMutation({ mutationFn: ({ id, muted }) => muteAttendee(room, id, muted) });

  const describe = (person) =>
    [
      `Joined ${format.time(person.joinedAt)}`,
      `${billableMinutes('room', meterSeconds(person, now))} min`,
      !person.connected && 'Connecting',
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <Card
      title="Attendance"
      gap="sm"
      action={
        attendees.length > 0 && (
          <Text variant="small" tone="muted">
            Mute
          </Text>
        )
      }
    >
      <ErrorNotice error={mute.error} />
      {attendees.length === 0 && (
        <Text tone="muted">Nobody has joined yet. Your room is on the Rooms tab.</Text>
      )}
      {attendees.map((person) => (
        <SwitchRow
          key={person.id}
          label={person.displayName}
          switchLabel={`Mute ${person.displayName}`}
          description={describe(person)}
          value={person.mutedByHost}
          onChange={(muted) => mute.mutate({ id: person.id, muted })}
        />
      ))}
    </Card>
  );
}
