import { radius, useColors } from '@/theme';
import { Box } from './primitives';
import { Card } from './Card';
import { Row, Stack } from './Stack';

/** A grey stand-in for something that is loading. */
export function Skeleton({ width = '100%', height = 14, round }) {
  const backgroundColor = useColors().field;
  const borderRadius = round ? radius.pill : radius.sm;
  return <Box style={{ width, height, borderRadius, backgroundColor }} />;
}

export function SkeletonList({ count = 3, label = 'Loading' }) {
  return (
    <Stack role="progressbar" aria-label={label}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={52} height={52} round />
            <Stack gap="sm" grow>
              <Skeleton width="45%" height={16} />
              <Skeleton width="80%" />
            </Stack>
          </Row>
          <Skeleton />
          <Skeleton width="60%" />
        </Card>
      ))}
    </Stack>
  );
}
