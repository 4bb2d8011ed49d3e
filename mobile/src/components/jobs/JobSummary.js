import { INDUSTRY_LABELS } from '#common/industries.js';
import { Badge, Row, Stack, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { formatAgo, plural } from '@/services/format';

const OWN_APPLICATION = {
  pending: { title: 'Applied', tone: 'accent' },
  accepted: { title: 'You were hired', tone: 'success' },
  rejected: { title: 'Not chosen' },
};
const NOT_OPEN = { filled: 'Filled', closed: 'Closed' };

/** Title, poster, rate, scope and state. `brief` cuts the scope short, for a list. */
export function JobSummary({ job, brief }) {
  const format = useFormat();
  return (
    <>
      <Row gap="md" align="start">
        <Stack gap={2} grow>
          <Text variant="subheading">{job.title}</Text>
          <Text variant="small" tone="secondary">
            {job.poster.displayName} · {formatAgo(job.createdAt)}
          </Text>
        </Stack>
        <Text variant="subheading" tone="accent">
          {format.rate(job.rateCents)}
        </Text>
      </Row>
      <Text written numberOfLines={brief ? 2 : undefined} selectable={!brief}>
        {job.scope}
      </Text>
      <Row wrap>
        <Badge title={INDUSTRY_LABELS[job.industry]} />
        <Badge title={NOT_OPEN[job.state] ?? plural(job.applicationCount, 'applicant')} />
        {job.ownApplication && <Badge {...OWN_APPLICATION[job.ownApplication.state]} />}
      </Row>
    </>
  );
}
