import { router } from 'expo-router';
import { jobsApi } from '#common/api/jobs.js';
import { EARNER_SHARE_PERCENT } from '#common/price.js';
import { Card, Field, Notice } from '@/components/ui';
import { FormScreen } from '@/components/ui/FormScreen';
import { useEarner } from '@/hooks/useEarner';
import { useForm } from '@/hooks/useForm';
import { refreshJobs } from '@/hooks/useJobs';
import { api } from '@/services/api';

/** An open job, as `children`, above the form for applying to it. */
export function ApplyScreen({ job, actions, children }) {
  const { data: earner } = useEarner();
  const form = useForm({
    schema: jobsApi.applyToJob.body,
    initialValues: { note: '' },
    onSubmit: (body) => api.post(`/jobs/${job.id}/applications`, body),
    onSuccess: refreshJobs,
  });

  return (
    <FormScreen title="Job" actions={actions} form={form} submitTitle="Send application">
      {children}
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
      </Card>
    </FormScreen>
  );
}
