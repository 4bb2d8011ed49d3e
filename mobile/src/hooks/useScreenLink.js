import { useEffect, useState } from 'react';
import { joinPeer } from '@/services/media/joinPeer';
import { createLocalMedia } from '@/services/media/localMedia';

/** A peer connection for sharing screens in a work session, while mounted with a `sessionId`. */
export function useScreenLink({ sessionId, partnerId, offers }) {
  const [link, setLink] = useState(null);
  useEffect(() => {
    if (!sessionId) return;
    const localMedia = createLocalMedia();
    const peer = joinPeer({ sessionId, partnerId, offers, localMedia });
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The link exists only between set-up and clean-up.
    setLink({ localMedia, peer });
    return () => {
      peer.close();
      localMedia.getState().close();
    };
  }, [sessionId, partnerId, offers]);
  return link;
}
