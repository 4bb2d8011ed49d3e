import { router } from 'expo-router';
import { useState } from 'react';
import { BOOKING_DURATIONS, BOOKING_HORIZON_DAYS } from '#common/scheduling.js';
import {
  Avatar,
  Button,
  Card,
  ChipGroup,
  EmptyState,
  ListRow,
  SegmentedControl,
  Text,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { zoneName } from '@/services/days';
import { useMe } from '@/stores/session';

const DAYS_AT_A_TIME = 5;
const DURATIONS = BOOKING_DURATIONS.map((value) => ({ value, label: `${value} min` }));

export function SlotPicker({ offer: { expert, rateCents }, choice }) {
  const format = useFormat();
  const { timezone } = useMe();
  const [dayCount, setDayCount] = useState(DAYS_AT_A_TIME);
  return (
    <>
      <Card>
        <ListRow
          leading={<Avatar person={expert} />}
          title={expert.displayName}
          subtitle={`Times are in your zone, ${zoneName(timezone)}.`}
          trailing={
            <Text variant="subheading" tone="accent">
              {format.rate(rateCents)}
            </Text>
          }
        />
        <SegmentedControl
          label="Length"
          options={DURATIONS}
          value={choice.durationMin}
          onChange={choice.setDurationMin}
        />
      </Card>
      {choice.days.length === 0 && (
        <EmptyState
          icon="calendar-outline"
          title="No free times"
          message={`${expert.displayName} has no free ${choice.durationMin} minutes in the next ${BOOKING_HORIZON_DAYS} days.`}
          action={{
            title: 'Ask in chat',
            variant: 'secondary',
            onPress: () => router.push(`/chat/${expert.id}`),
          }}
        />
      )}
      {choice.days.slice(0, dayCount).map(({ label, slots }) => (
        <Card key={label} title={label} gap="sm">
          <ChipGroup
            label={label}
            hideLabel
            options={slots.map((value) => ({ value, label: format.time(value) }))}
            value={choice.startAt}
            onChange={choice.choose}
          />
        </Card>
      ))}
      {choice.days.length > dayCount && (
        <Button
          title="Show later days"
          variant="secondary"
          onPress={() => setDayCount(dayCount + DAYS_AT_A_TIME)}
        />
      )}
    </>
  );
}
