import { useState } from 'react';
import { z } from 'zod';
import { hoursOfDay } from '#common/api/scheduling.js';
import { Button, Card, ConfirmDialog, ErrorNotice, goBack, Screen, toast } from '@/components/ui';
import { reloadCalendar } from '@/hooks/useCalendar';
import { useForm } from '@/hooks/useForm';
import { api } from '@/services/api';
import { DayHours } from './DayHours';
import { DaysOffPicker } from './DaysOffPicker';
import { WEEK, zoneName } from './wording';

const byDay = (valueOf) => Object.fromEntries(WEEK.map((day) => [day, valueOf(day)]));

// Each day is a field of its own, so that its error shows beside it.
const schema = z.looseObject(byDay(() => hoursOfDay));

export function HoursEditor({ calendar }) {
  const [leaving, setLeaving] = useState(false);
  const form = useForm({
    schema,
    initialValues: {
      ...byDay((day) => calendar.weeklyHours[day] ?? []),
      daysOff: calendar.daysOff,
    },
    onSubmit: ({ daysOff, ...weeklyHours }) => api.put('/calendar/hours', { weeklyHours, daysOff }),
    onSuccess() {
      reloadCalendar();
      toast('Your hours are saved.');
      goBack();
    },
  });
  const hasDayError = WEEK.some((day) => form.errors[day]);
  return (
    <Screen
      title="Weekly hours"
      subtitle={`Local times in ${zoneName(calendar.timezone)}`}
      onBack={() => (form.isDirty ? setLeaving(true) : goBack())}
      footer={
        <>
          <ErrorNotice error={hasDayError ? { message: 'Check the marked days.' } : form.error} />
          <Button title="Save hours" busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <Card>
        {WEEK.map((day) => (
          <DayHours key={day} day={day} {...form.choice(day)} />
        ))}
      </Card>
      <Card>
        <DaysOffPicker timezone={calendar.timezone} {...form.choice('daysOff')} />
      </Card>
      <ConfirmDialog
        open={leaving}
        destructive
        title="Discard your changes?"
        message="Your hours are not saved yet."
        confirmTitle="Discard"
        cancelTitle="Keep editing"
        onConfirm={() => {
          setLeaving(false);
          goBack();
        }}
        onClose={() => setLeaving(false)}
      />
    </Screen>
  );
}
