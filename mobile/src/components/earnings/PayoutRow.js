import { MoneyRow } from '@/components/wallet/MoneyRow';
import { useFormat } from '@/hooks/useFormat';

const STATES = {
  pending: 'On its way',
  succeeded: 'Paid',
  declined: 'Failed, and returned to available',
};

export function PayoutRow({ payout }) {
  const { date, money } = useFormat();
  return (
    <MoneyRow
      icon="business-outline"
      title="Payout"
      subtitle={`${date(payout.createdAt)} · ${STATES[payout.state]}`}
      amount={money(payout.amountCents)}
      amountTone={payout.state === 'declined' ? 'danger' : 'plain'}
    />
  );
}
