import { router } from 'expo-router';
import { jobsApi } from '#common/api/jobs.js';
import { EARNER_SHARE_PERCENT } from '#common/price.js';
import { Button, Card, ErrorNotice, Field, Notice, Text } from '@/components/ui';
import { useEarner } from '@/hooks/useEarner';
import { useForm } from '@/hooks/useForm';
import { refreshJobs } from '@/hooks/useJobs';
import { api } from '@/services/api';

export function ApplyCard({ job }) {
  const { data: earner } = useEarner();
  const form = useForm({
    schema: jobsApi.applyToJob.body,
    initialValues: { note: '' },
    onSubmit: (body) => api.post(`/jobs/${job.id}/applications`, body),
    onSuccess: refreshJobs,
  });

  return (
    <Card title="Apply">
      {earner && !earner.hasPayoutAccount && (
        <Notice
          message="To be paid, you need a country and a payout account."
          action={{ title: 'Set up', onPress: () => router.push('/earn') }}
        />
      )}
      <Field
        multiline
        label="Cover note"
        hint={`You keep ${EARNER_SHARE_PERCENT}% of the rate for each minute that you work.`}
        {...form.field('note')}
      />
      <ErrorNotice error={form.error} />
      <Button title="Send application" busy={form.busy} onPress={form.submit} />
    </Card>
  );
}

export function OwnApplication({ application }) {
  return (
    <Card title="Your cover note">
      <Text written>{application.note}</Text>
    </Card>
  );
}
