import { lowestSlot, oneIfAny } from './bits.js';
import { INTEREST_POINTS } from './scores.js';
import { SlotList } from './SlotList.js';

const BLOCKS_AT_ONCE = 96;
const NO_BOOST = { slots: null, points: 0 };

const ranksAbove = (a, b) =>
  a.score > b.score || (a.score === b.score && a.fingerprint > b.fingerprint);

function insert(best, candidate, limit) {
  let at = best.length;
  for (; at > 0 && ranksAbove(candidate, best[at - 1]); at -= 1) best[at] = best[at - 1];
  best[at] = candidate;
  if (best.length > limit) best.pop();
}

/** The score to reach for a place among the best. */
const cutoffOf = (best, limit) => (best.length < limit ? 0 : best[limit - 1].score);

/** Offers `best` the slots of a list that all get the same `points` from the boosts. */
function collect(best, index, { blocks, bits, length }, points, ranking, { limit, shown, after }) {
  const { order, interests } = ranking;
  const industries = index.space.blockIndustries.values;
  const keys = order.keys.values;
  const blockBest = order.blockBest.values;
  const highest = after?.score ?? Infinity;
  let cutoff = cutoffOf(best, limit);

  for (let at = 0; at < length; at += 1) {
    const block = blocks[at];
    const added = points + oneIfAny(industries[block] & interests) * INTEREST_POINTS;
    if (blockBest[block] + added < cutoff) continue;
    for (let rest = bits[at]; rest !== 0; rest &= rest - 1) {
      const slot = lowestSlot(block, rest);
      const score = keys[slot] + added;
      if (score < cutoff || score > highest) continue;
      const candidate = { slot, score, fingerprint: index.fingerprints.values[slot] };
      if (shown?.has(candidate.fingerprint) || (after && !ranksAbove(after, candidate))) continue;
      insert(best, candidate, limit);
      cutoff = cutoffOf(best, limit);
    }
  }
}

/**
 * The `limit` highest of `slots`, as `{ slot, score, fingerprint }`. `slots` is a SlotList, which is
 * used up, or a bitset of nearly everyone. A score is the key in `order` plus points: for sharing
 * one of the `interests`, and from each boost, which is a list of `{ slots, points }`, best first,
 * whose first match counts. `shown` fingerprints are passed over, and so is everything down to
 * `after`.
 */
export function bestSlots(index, slots, ranking, range) {
  const { order, boosts, interests } = ranking;
  const parts = boosts.map(() => index.space.borrowList());
  const mostFrom = [interests && INTEREST_POINTS];
  for (const [top] of boosts.toReversed()) mostFrom.unshift(mostFrom[0] + top.points);
  const best = [];
  let { ceiling } = order;
  const inReach = (points) => ceiling + points >= cutoffOf(best, range.limit);

  // Each boost splits the slots by level. The best parts go first, and rule most others out.
  function visit(list, depth, points) {
    if (depth === boosts.length) return collect(best, index, list, points, ranking, range);
    const levels = boosts[depth];
    for (let at = 0; at <= levels.length; at += 1) {
      const level = at < levels.length ? levels[at] : NO_BOOST;
      if (!inReach(points + level.points + mostFrom[depth + 1])) return;
      if (at > 0 && list.removeAll(levels[at - 1].slots).length === 0) return;
      const part = level.slots ? parts[depth].fillWithCommon(list, level.slots) : list;
      if (part.length > 0) visit(part, depth + 1, points + level.points);
    }
  }

  if (slots instanceof SlotList) {
    visit(slots, 0, 0);
    return best;
  }
  const blocks = order.blocksBestFirst();
  const list = index.space.borrowList();
  for (let start = 0; start < blocks.length; start += BLOCKS_AT_ONCE) {
    ceiling = order.blockBest.values[blocks[start]];
    if (!inReach(mostFrom[0])) break;
    const end = Math.min(blocks.length, start + BLOCKS_AT_ONCE);
    visit(list.fillFromBlocks(slots, blocks, start, end), 0, 0);
  }
  return best;
}
