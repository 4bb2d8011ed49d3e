import { useMutation } from '@tanstack/react-query';
import { ControlButton } from '@/components/media/ControlButton';
import { ErrorNotice, Notice, Row, Screen } from '@/components/ui';
import { useRejoin } from '@/hooks/useCall';
import { hangUp } from '@/services/calls/liveCall';
import { sideOf } from '@/services/calls/sides';
import { kindLabel } from '@/services/calls/wording';
import { useCallStore } from '@/services/calls/callStore';
import { useMe } from '@/stores/session';
import { CallerCard } from './CallerCard';
import { InCall } from './InCall';

/** A call that has not ended, whether or not this device is the one in it. */
export function LiveCall({ call }) {
  const { partner, isOnThisDevice } = sideOf(call, useMe());
  const session = useCallStore((state) => state.session);
  const hasLeft = useCallStore((state) => state.leftCallId === call.id);
  const end = useMutation({ mutationFn: () => hangUp(call) });
  const endButton = (
    <ControlButton
      icon="call"
      turned
      label="End"
      tone="danger"
      busy={end.isPending}
      onPress={end.mutate}
    />
  );

  if (session?.callId === call.id) {
    return <InCall call={call} partner={partner} session={session} endButton={endButton} />;
  }
  return (
    <Screen title={kindLabel(call)} footer={<Row justify="center">{endButton}</Row>}>
      {hasLeft ? (
        <CallerCard
          person={partner}
          status="Ending the call…"
          detail="Billing stopped when you left."
        >
          <ErrorNotice error={end.error} />
        </CallerCard>
      ) : isOnThisDevice ? (
        <Rejoining call={call} partner={partner} />
      ) : (
        <CallerCard person={partner} status="This call is on another of your devices." />
      )}
    </Screen>
  );
}

function Rejoining({ call, partner }) {
  const { inAnotherTab, error, retry } = useRejoin(call);
  return (
    <>
      <CallerCard
        person={partner}
        status={inAnotherTab ? 'This call is in another tab.' : 'Rejoining…'}
      />
      {error && (
        <Notice
          tone="danger"
          message={error.message}
          action={error.action ?? { title: 'Retry', onPress: retry }}
        />
      )}
    </>
  );
}
