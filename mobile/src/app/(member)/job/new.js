export { PostJobForm as default } from '@/components/jobs/PostJobForm';
