import { PostJobForm } from '@/components/jobs/PostJobForm';

export default function PostJobScreen() {
  return <PostJobForm />;
}
