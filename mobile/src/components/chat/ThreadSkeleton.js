import { Skeleton, Stack } from '@/components/ui';

const WIDTHS = ['55%', '40%', '70%'];

export function ThreadSkeleton() {
  return (
    <Stack grow justify="end" padding="lg" role="progressbar" aria-label="Loading">
      {WIDTHS.map((width, index) => (
        <Stack key={width} align={index % 2 ? 'end' : 'start'}>
          <Skeleton round width={width} height={40} />
        </Stack>
      ))}
    </Stack>
  );
}
