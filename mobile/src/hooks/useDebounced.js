import debounce from 'lodash/debounce';
import { useEffect, useRef, useState } from 'react';

/** A stable function that calls the latest `action` after a pause. It has `cancel` and `flush`. */
export function useDebounced(action, waitMs) {
  const latest = useRef(action);
  useEffect(() => {
    latest.current = action;
  });
  // eslint-disable-next-line react-hooks/refs -- The ref is read when the timer fires.
  const [debounced] = useState(() => debounce((...args) => latest.current(...args), waitMs));
  useEffect(() => debounced.cancel, [debounced]);
  return debounced;
}
