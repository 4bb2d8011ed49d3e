import { MAX_CALENDAR_BYTES, TOO_LARGE_MESSAGE } from '#common/scheduling.js';
import { Button, ErrorNotice, toast } from '@/components/ui';
import { SLOW_READ, useCalendarChange } from '@/hooks/useCalendar';
import { api } from '@/services/api';
import { pickFile } from '@/services/files';

async function importFile() {
  const file = await pickFile();
  if (!file) return;
  if (file.size > MAX_CALENDAR_BYTES) throw new Error(TOO_LARGE_MESSAGE);
  await api.post('/calendar/import', await file.text(), {
    ...SLOW_READ,
    params: { name: file.name },
    headers: { 'Content-Type': 'text/calendar' },
  });
  toast(`Read ${file.name}. Upload it again when it changes.`);
}

export function FileImport() {
  const upload = useCalendarChange(importFile);
  return (
    <>
      <Button
        title="Upload an .ics file"
        icon="document-outline"
        variant="secondary"
        busy={upload.isPending}
        onPress={upload.mutate}
      />
      <ErrorNotice error={upload.error} />
    </>
  );
}
