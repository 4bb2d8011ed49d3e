import { useLocalSearchParams } from 'expo-router';
import { JobDetail } from '@/components/jobs/JobDetail';
import { QueryState, Screen } from '@/components/ui';
import { useJob } from '@/hooks/useJobs';

export default function JobScreen() {
  const query = useJob(useLocalSearchParams().id);
  if (query.data) return <JobDetail job={query.data} />;
  return (
    <Screen title="Job">
      <QueryState query={query} />
    </Screen>
  );
}
