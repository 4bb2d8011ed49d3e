import { useState } from 'react';
import { ConfirmDialog, PagedList, Section } from '@/components/ui';
import { useJobList, useJobStep } from '@/hooks/useJobs';
import { ApplicationCard } from './ApplicationCard';

const NOBODY = {
  icon: 'people-outline',
  title: 'No applications yet',
  message: 'Your job is on the board. We will tell you when someone applies.',
};

function AcceptDialog({ application, onClose }) {
  const accept = useJobStep(`/applications/${application.id}/accept`, { onSuccess: onClose });
  return (
    <ConfirmDialog
      title={`Hire ${application.applicant.displayName}?`}
      message="This fills the job and turns the others down. You pay nothing until you both start a session."
      confirmTitle="Hire"
      busy={accept.isPending}
      error={accept.error}
      onConfirm={() => accept.mutate()}
      onClose={onClose}
    />
  );
}

/** The poster's view of an open job, under `header`. */
export function Applicants({ job, header }) {
  const [chosen, setChosen] = useState(null);
  return (
    <>
      <PagedList
        query={useJobList(`/jobs/${job.id}/applications`)}
        header={
          <>
            {header}
            <Section title="Applications" />
          </>
        }
        empty={NOBODY}
        renderItem={(each) => (
          <ApplicationCard application={each} onAccept={() => setChosen(each)} />
        )}
      />
      {chosen && <AcceptDialog application={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}
