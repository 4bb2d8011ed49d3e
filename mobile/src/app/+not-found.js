import { router } from 'expo-router';
import { EmptyState, Screen } from '@/components/ui';

export default function NotFound() {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="compass-outline"
        title="There is nothing at this address"
        message="The link may be old or mistyped."
        action={{ title: 'Go to Discover', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
