import { View } from 'react-native';
import { ThreadPanel } from '@/components/chat/ThreadPanel';
import { ControlButton } from '@/components/media/ControlButton';
import { ScreenShareButton } from '@/components/media/ScreenShareButton';
import { MeterReadout } from '@/components/meter/MeterReadout';
import { Row, Screen, Stack } from '@/components/ui';
import { useActivityReports } from '@/hooks/useActivityReports';
import { useJobStep } from '@/hooks/useJobs';
import { useScreenLink } from '@/hooks/useScreenLink';
import { makeStyles, radius, space } from '@/theme';
import { SharedScreen } from './SharedScreen';
import { StepError } from './StepError';
import { WorkStatus } from './WorkStatus';

function WorkControls({ session, partner, link }) {
  const isPaused = session.state === 'paused';
  const toggle = useJobStep(`/work-sessions/${session.id}/${isPaused ? 'resume' : 'pause'}`);
  const end = useJobStep(`/work-sessions/${session.id}/end`);
  return (
    <>
      <StepError error={toggle.error ?? end.error} />
      <Row gap="none" justify="center" align="start">
        <ControlButton
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? 'Resume' : 'Pause'}
          disabled={session.pausedBy === partner.id}
          busy={toggle.isPending}
          onPress={() => toggle.mutate()}
        />
        {link && <ScreenShareButton localMedia={link.localMedia} />}
        <ControlButton
          icon="stop"
          label="End"
          tone="danger"
          busy={end.isPending}
          onPress={() => end.mutate()}
        />
      </Row>
    </>
  );
}

/** An active or paused session. Only the device that joined it has a `link` for sharing screens. */
export function LiveWork({ session, side }) {
  const styles = useStyles();
  const { partner, isPoster, isOnThisDevice } = side;
  const link = useScreenLink({
    sessionId: isOnThisDevice ? session.id : null,
    partnerId: partner.id,
    offers: isPoster,
  });
  const activityProps = useActivityReports(session.id, !isPoster && session.state === 'active');

  return (
    <View style={styles.fill} {...activityProps}>
      <Screen
        wide
        scroll={false}
        title={partner.displayName}
        subtitle="Work session"
        footer={<WorkControls session={session} partner={partner} link={link} />}
      >
        <Stack grow gap="sm" style={styles.body}>
          <MeterReadout meter={session.meter} />
          <WorkStatus session={session} side={side} />
          {link && <SharedScreen link={link} partner={partner} />}
          <Stack grow role="region" aria-label="Work chat" style={styles.chat}>
            <ThreadPanel partnerId={partner.id} />
          </Stack>
        </Stack>
      </Screen>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  body: { paddingHorizontal: space.lg, paddingBottom: space.md },
  chat: { overflow: 'hidden', borderWidth: 1, borderRadius: radius.lg, borderColor: colors.border },
}));
