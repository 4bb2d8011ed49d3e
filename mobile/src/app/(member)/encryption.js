import { useQuery } from '@tanstack/react-query';
import { RecoverHistoryCard } from '@/components/encryption/RecoverHistoryCard';
import { RecoveryKeyCard } from '@/components/encryption/RecoveryKeyCard';
import { Card, ListRow, QueryState, Screen, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { api } from '@/services/api';
import { publishDeviceKey } from '@/services/encryption';

export default function Encryption() {
  const format = useFormat();
  const query = useQuery({
    queryKey: ['ownKeys'],
    queryFn: () => publishDeviceKey().then(() => api.get('/keys')),
  });
  return (
    <Screen title="Message encryption">
      <Text tone="secondary">
        Messages and files are encrypted on your device. We can see who writes to whom and when, but
        not what they say.
      </Text>
      <QueryState query={query}>
        {({ items }) => {
          const recovery = items.find(({ kind }) => kind === 'recovery');
          const devices = items.filter(({ kind }) => kind === 'device');
          return (
            <>
              <RecoveryKeyCard current={recovery} onChange={query.refetch} />
              {recovery && <RecoverHistoryCard />}
              <Card title="Devices that read new messages" gap="xs">
                {devices.map(({ signingKey, deviceName, isThisDevice, createdAt }) => (
                  <ListRow
                    key={signingKey}
                    icon="key-outline"
                    title={isThisDevice ? `${deviceName} (this device)` : deviceName}
                    subtitle={`Since ${format.date(createdAt)}`}
                  />
                ))}
                <Text variant="small" tone="muted">
                  If one is not yours, sign it out in Settings, under Signed-in devices.
                </Text>
              </Card>
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
}
