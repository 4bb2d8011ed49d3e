import { useState } from 'react';
import { METER_POLICIES } from '#common/price.js';
import { Notice, Row, Stack, Text } from '@/components/ui';
import { TopUpSheet } from '@/components/wallet/TopUpSheet';
import { useFormat } from '@/hooks/useFormat';
import { useLiveMeter } from '@/hooks/useLiveMeter';
import { formatClock, plural } from '@/services/format';

const DIGITS = { fontVariant: ['tabular-nums'] };

function costNote({ meter, isPayer, price }) {
  const hasIncludedMinute = METER_POLICIES[meter.kind].includedMinutes > 0;
  if (hasIncludedMinute && price.billableMinutes === 0) return 'First minute is free';
  if (!isPayer) return 'Earned so far';
  return price.freeMinutesUsed
    ? `${plural(price.freeMinutesUsed, 'free minute')} used`
    : 'Cost so far';
}

/** The timer, the cost or earnings so far, and the payer's low-balance banner. */
export function MeterReadout({ meter }) {
  const format = useFormat();
  const live = useLiveMeter(meter);
  const [toppingUp, setToppingUp] = useState(false);
  const { isPayer, price } = live;

  return (
    <Stack gap="sm">
      <Row justify="between" align="start">
        <Stack gap="none">
          <Text role="timer" variant="title" style={DIGITS}>
            {formatClock(live.seconds)}
          </Text>
          <Text variant="small" tone="muted">
            {live.meter.state === 'paused' ? 'Paused' : format.rate(meter.rateCents)}
          </Text>
        </Stack>
        <Stack gap="none" align="end">
          <Text
            testID="running-cost"
            variant="title"
            tone={isPayer ? 'accent' : 'success'}
            style={DIGITS}
          >
            {format.money(isPayer ? price.chargeCents : price.earningCents)}
          </Text>
          <Text variant="small" tone="muted">
            {costNote(live)}
          </Text>
        </Stack>
      </Row>
      {live.isLowOnFunds && (
        <Notice
          tone="warning"
          title="Low balance"
          // Whole minutes, so that a screen reader is not interrupted every second.
          message={`It covers less than ${plural(Math.max(1, Math.ceil(live.secondsLeft / 60)), 'more minute')}.`}
          action={{ title: 'Top up', onPress: () => setToppingUp(true) }}
        />
      )}
      {toppingUp && <TopUpSheet onClose={() => setToppingUp(false)} />}
    </Stack>
  );
}
