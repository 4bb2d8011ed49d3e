import { Stack } from '@/components/ui';
import { makeStyles, radius } from '@/theme';
import { ThreadPanel } from './ThreadPanel';

/** The thread as one part of a live session's screen. It fills its parent unless given a `width`. */
export function FramedThread({ label, partnerId, width }) {
  return (
    <Stack grow={!width} role="region" aria-label={label} style={[useStyles().frame, { width }]}>
      <ThreadPanel partnerId={partnerId} />
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.lg,
    borderColor: colors.border,
  },
}));
