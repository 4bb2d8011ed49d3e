import { EarnEditor } from '@/components/earn/EarnEditor';
import { QueryState, Screen } from '@/components/ui';
import { useEarner, useEarnerRules } from '@/hooks/useEarner';

export default function Earn() {
  const earner = useEarner();
  const rules = useEarnerRules();
  if (earner.data && rules.data) return <EarnEditor earner={earner.data} rules={rules.data} />;
  return (
    <Screen title="Earn">
      <QueryState query={earner.data ? rules : earner} />
    </Screen>
  );
}
