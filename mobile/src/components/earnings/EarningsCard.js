import { MIN_PAYOUT_CENTS } from '#common/wallet.js';
import { Card, Divider, Notice, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { Figure } from './Figure';

export function EarningsCard({ earnings }) {
  const { money, when } = useFormat();
  const { availableCents, pendingCents, heldCents, payoutObstacle } = earnings;
  const missingCents = MIN_PAYOUT_CENTS - availableCents;
  return (
    <Card>
      <Row gap="md" align="start">
        <Figure
          testID="available"
          label="Available"
          tone="success"
          value={money(availableCents)}
          note={
            missingCents > 0 ? `${money(missingCents)} short of a payout` : 'In the next payout'
          }
        />
        <Figure
          testID="pending"
          label="Pending"
          value={money(pendingCents)}
          note="Available after seven days"
        />
      </Row>
      {heldCents > 0 && (
        <Notice
          tone="warning"
          message={`${money(heldCents)} stays pending until we have reviewed it, since it is over the monthly limit on earnings from free minutes.`}
        />
      )}
      {payoutObstacle && <Notice tone="warning" message={payoutObstacle} />}
      <Divider />
      <Text variant="small" tone="muted">
        Next payout: {when(earnings.nextPayoutAt)}, if at least {money(MIN_PAYOUT_CENTS)} is
        available. Above {money(earnings.platformFundedCapCents)} a month, we review what you earn
        from members’ free minutes before paying it.
      </Text>
    </Card>
  );
}
