import { memo, startTransition, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { Box } from './primitives';

/** Scrolled this far since the last redraw, the list is running out of rows. */
const URGENT_AFTER_PX = 260;

// Containment keeps a row's change of height from laying out the rest of the page.
const SCROLLING = {
  position: 'absolute',
  inset: 0,
  overflow: 'hidden auto',
  contain: 'strict',
  willChange: 'scroll-position',
};

/**
 * A browser draws frames and runs scripts on one thread. While there are rows to spare, this
 * reports a scroll as a transition, so React pauses for frames as it prepares the next row. It is
 * also less to redraw than ScrollView, which FlashList redraws twice for each row.
 */
function Scroller({ ref, testID, onScroll, contentContainerStyle, children }) {
  const element = useRef(null);
  const offsets = useRef({ reported: 0, drawn: 0 });

  useImperativeHandle(ref, () => ({ scrollTo: ({ y }) => element.current.scrollTo(0, y) }), []);
  useLayoutEffect(() => {
    offsets.current.drawn = offsets.current.reported;
  });

  function report() {
    const y = element.current.scrollTop;
    offsets.current.reported = y;
    const tell = () => onScroll({ nativeEvent: { contentOffset: { x: 0, y } } });
    if (Math.abs(y - offsets.current.drawn) > URGENT_AFTER_PX) tell();
    else startTransition(tell);
  }

  return (
    <div ref={element} data-testid={testID} tabIndex={0} onScroll={report} style={SCROLLING}>
      <Box style={contentContainerStyle}>{children}</Box>
    </div>
  );
}

/** FlashList's props for a browser, which has no pull to refresh. */
export const listScrolling = { renderScrollComponent: memo(Scroller), onRefresh: undefined };
