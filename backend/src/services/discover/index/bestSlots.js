import { lowestSlot } from './bits.js';
import { INTEREST_POINTS } from './scores.js';

const ranksAbove = (a, b) =>
  a.score > b.score || (a.score === b.score && a.fingerprint > b.fingerprint);

/** The most that one boost gives to any of these bits of a block. */
function pointsOf(levels, block, bits) {
  for (let at = 0; at < levels.length; at += 1) {
    if ((levels[at].words[block] & bits) !== 0) return levels[at].points;
  }
  return 0;
}

function totalPoints(boosts, block, bits) {
  let points = 0;
  for (let at = 0; at < boosts.length; at += 1) points += pointsOf(boosts[at], block, bits);
  return points;
}

/** Drops the bits that fall short of the block's best in some boost by more than `slack`. */
function contenders(boosts, block, bits, slack) {
  let kept = bits;
  for (const levels of boosts) {
    const needed = pointsOf(levels, block, bits) - slack;
    if (needed <= 0) continue;
    let enough = 0;
    for (const { words, points } of levels) if (points >= needed) enough |= words[block];
    kept &= enough;
  }
  return kept;
}

function insert(best, candidate, limit) {
  let at = best.length;
  for (; at > 0 && ranksAbove(candidate, best[at - 1]); at -= 1) best[at] = best[at - 1];
  best[at] = candidate;
  if (best.length > limit) best.pop();
}

/**
 * The `limit` highest of `slots`, as `{ slot, score, fingerprint }`. A score is the key in `order`
 * plus points: for sharing one of the `interests`, and from each boost, which is a list of
 * `{ slots, points }` whose first match counts. `shown` fingerprints are passed over, and so is
 * everything down to `after`.
 */
export function bestSlots(
  index,
  slots,
  { order, boosts: given, interests },
  { limit, shown, after },
) {
  const industries = index.space.blockIndustries.values;
  const boosts = given.map((levels) =>
    levels.map((level) => ({ words: level.slots.words, points: level.points })),
  );
  const mostBoost = boosts.reduce((sum, [top]) => sum + top.points, 0);
  const mostPoints = mostBoost + (interests && INTEREST_POINTS);
  const [words, keys, blockBest] = [slots.words, order.keys.values, order.blockBest.values];
  const best = [];
  let cutoff = 0;

  const blocks = order.blocksBestFirst();
  for (let at = 0; at < blocks.length; at += 1) {
    const block = blocks[at];
    const bits = words[block] | 0;
    if (bits === 0) continue;
    if (blockBest[block] + mostPoints < cutoff) break;
    const shared = industries[block] & interests ? INTEREST_POINTS : 0;
    if (blockBest[block] + (shared + mostBoost) < cutoff) continue;
    const slack = blockBest[block] + (shared + totalPoints(boosts, block, bits)) - cutoff;
    if (slack < 0) continue;

    for (let rest = contenders(boosts, block, bits, slack + 1e-6); rest !== 0; rest &= rest - 1) {
      const slot = lowestSlot(block, rest);
      if (keys[slot] + mostPoints < cutoff) continue;
      const score = keys[slot] + (shared + totalPoints(boosts, block, rest & -rest));
      if (score < cutoff || score > after?.score) continue;
      const candidate = { slot, score, fingerprint: index.fingerprints.values[slot] };
      if (shown?.has(candidate.fingerprint) || (after && !ranksAbove(after, candidate))) continue;
      insert(best, candidate, limit);
      if (best.length === limit) cutoff = best[limit - 1].score;
    }
  }
  return best;
}
