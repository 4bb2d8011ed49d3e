import { Notice } from '@/components/ui';
import { describeMediaProblem } from '@/services/media/mediaProblem';

/** Says why the microphone, camera or screen did not open. `problem` is local media's. */
export function MediaProblemBanner({ problem }) {
  return problem ? <Notice tone="warning" {...describeMediaProblem(problem)} /> : null;
}
