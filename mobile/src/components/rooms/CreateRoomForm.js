import { router } from 'expo-router';
import { useState } from 'react';
import { roomsApi } from '#common/api/rooms.js';
import { parseRate } from '#common/money.js';
import { EARNER_SHARE_PERCENT } from '#common/price.js';
import {
  Button,
  Card,
  ErrorNotice,
  Field,
  Labelled,
  Picker,
  Screen,
  SegmentedControl,
  optionsFrom,
} from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { useFormat } from '@/hooks/useFormat';
import { localStart, startDays } from '@/services/rooms/startTime';
import { serverNow } from '@/services/socket';
import { createRoom } from '@/stores/room';
import { useMe } from '@/stores/session';

const STARTS = optionsFrom({ now: 'Now', later: 'Later' });
const EARN_SETTINGS = { title: 'Earn settings', onPress: () => router.push('/earn') };

const toBody = ({ title, rateCents, starts, day, startAt }) => ({
  title,
  rateCents: parseRate(rateCents),
  startAt: starts === 'now' ? undefined : localStart(day, startAt),
});

export function CreateRoomForm() {
  const format = useFormat();
  const { timezone } = useMe();
  const [days] = useState(() => startDays(serverNow(), timezone));
  const form = useForm({
    schema: roomsApi.createRoom.body,
    initialValues: { title: '', rateCents: '', starts: 'now', day: days[0].value, startAt: '' },
    toBody,
    onSubmit: createRoom,
    onSuccess: ({ id }) => router.replace(`/room/${id}`),
  });
  const { error } = form;

  const footer = (
    <>
      <ErrorNotice
        error={error?.status === 403 ? { message: error.message, action: EARN_SETTINGS } : error}
      />
      <Button title="Create room" busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Screen title="Create room" footer={footer}>
      <Card gap="lg">
        <Field label="Title" placeholder="What is the room about?" {...form.field('title')} />
        <Field
          label="Rate"
          prefix={format.currencySign}
          suffix="a minute"
          inputMode="decimal"
          hint={`Each attendee pays this for their own time. You keep ${EARNER_SHARE_PERCENT}%.`}
          {...form.field('rateCents')}
        />
        <Labelled label="Start time">
          <SegmentedControl label="Start time" options={STARTS} {...form.choice('starts')} />
        </Labelled>
        {form.values.starts === 'later' && (
          <>
            <Picker label="Day" options={days} {...form.choice('day')} />
            <Field
              label="Time"
              placeholder="14:30 or 2:30 pm"
              autoCapitalize="none"
              autoCorrect={false}
              hint={`In your time zone, ${timezone.replaceAll('_', ' ')}.`}
              {...form.field('startAt')}
            />
          </>
        )}
      </Card>
    </Screen>
  );
}
