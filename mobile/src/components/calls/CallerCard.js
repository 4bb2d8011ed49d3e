import { Avatar, Stack, Text } from '@/components/ui';

/** Who is on the other end, while there is no picture yet. */
export function CallerCard({ person, status, detail, children }) {
  return (
    <Stack grow align="center" justify="center" padding="lg">
      <Avatar person={person} size={112} />
      <Text variant="title" level={2} align="center" numberOfLines={3}>
        {person.displayName}
      </Text>
      <Text role="status" variant="strong" tone="secondary" align="center">
        {status}
      </Text>
      {Boolean(detail) && (
        <Text tone="muted" align="center">
          {detail}
        </Text>
      )}
      {children}
    </Stack>
  );
}
