import { Screen } from '@/components/ui';

export default function Discover() {
  return <Screen tab title="Discover" />;
}
