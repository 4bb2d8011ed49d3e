// An interval is `{ start, end }` in epoch milliseconds, with the end left out.

export const overlaps = (a, b) => a.start < b.end && b.start < a.end;

export const intervalOf = ({ startAt, endAt }) => ({
  start: new Date(startAt).getTime(),
  end: new Date(endAt).getTime(),
});

export const periodOf = ({ start, end }) => ({ startAt: new Date(start), endAt: new Date(end) });

/** The same time in order, with no overlaps. `joinTouching` also joins back-to-back intervals. */
export function mergeIntervals(intervals, { joinTouching = false } = {}) {
  const merged = [];
  for (const { start, end } of intervals.toSorted((a, b) => a.start - b.start)) {
    if (end <= start) continue;
    const last = merged.at(-1);
    const joins = last && (start < last.end || (joinTouching && start === last.end));
    if (joins) last.end = Math.max(last.end, end);
    else merged.push({ start, end });
  }
  return merged;
}
