import { PlanChooser } from '@/components/plan/PlanChooser';
import { QueryState, Screen } from '@/components/ui';
import { usePlans } from '@/hooks/usePlan';

export default function Plan() {
  return (
    <Screen title="Plan">
      <QueryState query={usePlans()}>{(data) => <PlanChooser {...data} />}</QueryState>
    </Screen>
  );
}
