import { useState } from 'react';
import { useStore } from 'zustand';
import { ControlButton } from '@/components/media/ControlButton';
import { ScreenShareButton } from '@/components/media/ScreenShareButton';
import { Row } from '@/components/ui';
import { canChooseSpeaker, setSpeaker } from '@/services/media/systemCall';
import { canSwitchCamera } from '@/services/media/webrtc';

export function CallControls({ call, session, chatOpen, onChat, endButton }) {
  const media = useStore(session.localMedia);
  const captionsOn = useStore(session.captions.store, (state) => state.wanted);
  const isSilent = media.muted || !media.microphone;

  function toggleMicrophone() {
    media.setMuted(!isSilent);
    // An unplugged headset takes its microphone with it, so unmuting opens the next one.
    media.setMicrophone(true);
  }

  return (
    <Row wrap gap="none" justify="center" align="start">
      <ControlButton
        icon={isSilent ? 'mic-off' : 'mic-outline'}
        label={isSilent ? 'Unmute' : 'Mute'}
        active={isSilent}
        onPress={toggleMicrophone}
      />
      <ControlButton
        icon={media.camera ? 'videocam' : 'videocam-off-outline'}
        label={media.camera ? 'Stop video' : 'Start video'}
        active={Boolean(media.camera)}
        onPress={() => media.setCamera(!media.camera)}
      />
      {canSwitchCamera && media.camera && (
        <ControlButton
          icon="camera-reverse-outline"
          label="Flip camera"
          onPress={media.switchCamera}
        />
      )}
      {canChooseSpeaker && <SpeakerButton startsOn={call.kind === 'video'} />}
      {call.state === 'active' && (
        <>
          <ScreenShareButton localMedia={session.localMedia} />
          <ControlButton
            icon="chatbubble-outline"
            label={chatOpen ? 'Hide chat' : 'Chat'}
            active={chatOpen}
            onPress={onChat}
          />
          <ControlButton
            icon="text-outline"
            label={captionsOn ? 'Stop captions' : 'Captions'}
            active={captionsOn}
            onPress={() => session.captions.setWanted(!captionsOn)}
          />
        </>
      )}
      {endButton}
    </Row>
  );
}

function SpeakerButton({ startsOn }) {
  const [isOn, setIsOn] = useState(startsOn);
  function toggle() {
    setSpeaker(!isOn);
    setIsOn(!isOn);
  }
  return (
    <ControlButton
      icon="volume-high-outline"
      label={isOn ? 'Speaker off' : 'Speaker'}
      active={isOn}
      onPress={toggle}
    />
  );
}
