import { Stack, Text } from '@/components/ui';

export function Figure({ label, value, note, tone, testID }) {
  return (
    <Stack gap={2} grow>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <Text testID={testID} variant="title" tone={tone}>
        {value}
      </Text>
      <Text variant="small" tone="muted">
        {note}
      </Text>
    </Stack>
  );
}
