import { priceSession } from '#common/price.js';
import { Button, ErrorNotice, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

/** The chosen time and the most that its call can cost, above the Book button. */
export function BookingSummary({ offer: { rateCents }, choice }) {
  const format = useFormat();
  const { startAt, durationMin, booking, query } = choice;
  const { chargeCents } = priceSession({ kind: 'call', rateCents, seconds: durationMin * 60 });
  return (
    <>
      <ErrorNotice error={booking.error} />
      <Text variant="small" tone="secondary">
        Booking is free and keeps this rate. A {durationMin}-minute call costs at most{' '}
        {format.money(chargeCents)}; you pay only for the minutes you use.
      </Text>
      <Button
        title={startAt ? `Book ${format.when(startAt)}` : 'Choose a time'}
        disabled={!startAt || query.isPlaceholderData}
        busy={booking.isPending}
        onPress={booking.mutate}
      />
    </>
  );
}
