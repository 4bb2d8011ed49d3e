import { Stack } from '@/components/ui';

/** Phones attach with the picker, and drop nothing. */
export function DropZone({ children }) {
  return (
    <Stack grow gap="none">
      {children}
    </Stack>
  );
}
