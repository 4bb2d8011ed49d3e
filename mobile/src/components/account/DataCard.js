import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Card, ErrorNotice, ListRow } from '@/components/ui';
import { downloadMyData } from '@/services/account';

export function DataCard() {
  const download = useMutation({ mutationFn: downloadMyData });
  return (
    <Card title="Your data" gap="xs">
      <ListRow
        icon="download-outline"
        title="Export my data"
        subtitle={download.isPending ? 'Preparing the file…' : 'All we hold about you, in one file'}
        disabled={download.isPending}
        onPress={download.mutate}
      />
      <ErrorNotice error={download.error} onRetry={download.mutate} />
      <ListRow
        icon="trash-outline"
        tone="danger"
        title="Delete account"
        onPress={() => router.push('/settings/delete')}
      />
    </Card>
  );
}
