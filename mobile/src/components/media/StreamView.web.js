import { useEffect, useRef } from 'react';

const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%' };

/** A stream's picture, filling its parent. Sound is `playAudio`'s job, so it outlives the view. */
export function StreamView({ stream, label, fit = 'cover', mirrored = false }) {
  const video = useRef(null);
  useEffect(() => {
    video.current.srcObject = stream;
  }, [stream]);

  const style = { ...FILL, objectFit: fit, transform: mirrored ? 'scaleX(-1)' : undefined };
  return <video ref={video} aria-label={label} style={style} autoPlay muted playsInline />;
}
