import { useEffect, useState } from 'react';
import { serverNow } from '@/services/socket';

/** The server's time in milliseconds, drawn again every `everyMs`. */
export function useNow(everyMs = 1000) {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
