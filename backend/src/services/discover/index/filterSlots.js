import { MAX_RATE_CENTS } from '#common/money.js';
import { countBits, industrySetOf, oneIfAny } from './bits.js';
import { BARS, Tally } from './Tally.js';

/** Applies the filters that no facet leaves out. */
function narrow(index, filters, textSlots) {
  const { space, available } = index;
  const { hiddenIds, language, availableNow, bookableBefore, minRating } = filters;
  const slots = space.borrow(textSlots ?? index.listed);
  if (availableNow) slots.intersection(available);
  if (language) slots.intersection(space.unionOf(language.map((code) => index.speakers.get(code))));
  // Ratings have one decimal, so this leaves 50 different limits.
  if (minRating) slots.intersection(index.ratings.atLeast(Math.ceil(minRating * 10 - 1e-9) / 10));
  if (bookableBefore) {
    const bookable = index.earliness.atLeast(1 - bookableBefore);
    slots.intersection(space.unionOf([bookable, available]));
  }
  for (const id of hiddenIds) {
    const slot = index.slotOf(id);
    if (slot !== undefined) slots.remove(slot);
  }
  return slots;
}

const isUnfiltered = (filters) =>
  !(filters.industry || filters.language || filters.availableNow || filters.bookableBefore) &&
  !(filters.minRating || filters.minRateCents) &&
  filters.maxRateCents === undefined;

function everyoneVisible(index, { hiddenIds }, slots) {
  const tally = new Tally(index.tally);
  let total = index.size;
  for (const id of new Set(hiddenIds)) {
    const slot = index.slotOf(id);
    if (slot === undefined) continue;
    tally.count(index.space.cellOf(slot), index.available.has(slot), -1);
    total -= 1;
  }
  return { slots, total, facets: tally };
}

/** The bars that a range of rates reaches, and those that each bound cuts through, as bits. */
function barsOf(min, max) {
  const bars = { reached: 0, cutBelow: 0, cutAbove: 0 };
  BARS.forEach(({ fromCents, toCents }, at) => {
    if (toCents < min || fromCents > max) return;
    bars.reached |= 1 << at;
    if (fromCents < min) bars.cutBelow |= 1 << at;
    if (toCents > max) bars.cutAbove |= 1 << at;
  });
  return bars;
}

/** Applies the two filters that have facets, and counts each facet without its own. */
function countAndTrim({ space, rates, available }, filters, slots) {
  const { industry, minRateCents: min = 0, maxRateCents: max = MAX_RATE_CENTS } = filters;
  const wanted = industry ? industrySetOf(industry) : 0;
  const { reached, cutBelow, cutAbove } = barsOf(min, max);
  const { industrySets } = space;
  const wantedMasks = industrySets.map((set) => (!industry || set & wanted ? -1 : 0));
  const bySet = industrySets.map(() => 0);
  const [blockBar, blockSetNumber] = [space.blockBar.values, space.blockSetNumber.values];
  const { blocks, bits, length } = slots;
  const facets = new Tally();
  const { byBar } = facets;
  let keptBlocks = 0;

  for (let at = 0; at < length; at += 1) {
    const block = blocks[at];
    const bar = blockBar[block];
    const set = blockSetNumber[block];
    const barReached = -((reached >> bar) & 1);
    let kept = bits[at];
    let count = countBits(kept);
    byBar[bar] += count & wantedMasks[set];
    if (((cutBelow | cutAbove) >> bar) & 1) {
      if ((cutBelow >> bar) & 1) kept &= rates.atLeast(block, min, BARS[bar]);
      if ((cutAbove >> bar) & 1) kept &= ~rates.atLeast(block, max + 1, BARS[bar]);
      count = countBits(kept);
    }
    bySet[set] += count & barReached;
    blocks[keptBlocks] = block;
    bits[keptBlocks] = kept;
    keptBlocks += oneIfAny(kept & barReached & wantedMasks[set]);
  }
  slots.length = keptBlocks;

  let total = 0;
  bySet.forEach((count, set) => {
    facets.addToIndustries(industrySets[set], count);
    total += count & wantedMasks[set];
  });
  facets.available = slots.countCommon(available);
  return { slots, total, facets };
}

/** The `slots` that pass every filter, among `textSlots` if given, with their `total` and `facets`. */
export function filterSlots(index, filters, textSlots) {
  const slots = narrow(index, filters, textSlots);
  if (!textSlots && isUnfiltered(filters)) return everyoneVisible(index, filters, slots);
  return countAndTrim(index, filters, index.space.borrowList().fillFrom(slots));
}
