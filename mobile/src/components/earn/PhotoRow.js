import { Avatar, Button, ErrorNotice, Row, Stack } from '@/components/ui';
import { useEarnerChange } from '@/hooks/useEarner';
import { api } from '@/services/api';
import { pickAndUploadPhoto } from '@/services/profilePhoto';
import { reloadMe } from '@/services/session';

export function PhotoRow({ earner }) {
  const change = useEarnerChange(async (request) => {
    const reply = await request();
    if (reply) await reloadMe();
    return reply;
  });
  return (
    <Stack gap="sm">
      <Row gap="md" wrap>
        <Avatar person={earner} size={64} />
        <Button
          small
          variant="secondary"
          title={earner.photoUrl ? 'Change photo' : 'Add a photo'}
          busy={change.isPending}
          onPress={() => change.mutate(pickAndUploadPhoto)}
        />
        {earner.photoUrl && (
          <Button
            small
            variant="plain"
            title="Remove"
            label="Remove photo"
            onPress={() => change.mutate(() => api.delete('/me/photo'))}
          />
        )}
      </Row>
      <ErrorNotice error={change.error} />
    </Stack>
  );
}
