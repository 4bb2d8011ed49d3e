import { MAX_RATE_CENTS } from '#common/money.js';
import { countBits, industrySetOf, lowestSlot } from './bits.js';
import { soonnessOf } from './scores.js';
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
    const bookable = index.soonness.atLeast(soonnessOf(bookableBefore - 1));
    slots.intersection(space.unionOf([bookable, available]));
  }
  for (const id of hiddenIds) {
    const slot = index.slotOf(id);
    if (slot !== undefined) slots.remove(slot);
  }
  return slots;
}

function withinRates(rates, block, bits, min, max) {
  let kept = 0;
  for (let rest = bits; rest !== 0; rest &= rest - 1) {
    const rate = rates[lowestSlot(block, rest)];
    // Both differences are positive just when the rate is in range. A branch here guesses badly.
    kept |= rest & -rest & ~(((rate - min) | (max - rate)) >> 31);
  }
  return kept;
}

/** Counts the set bits of each cell's blocks. */
function countByCell({ blockCount, blockCell, cells }, { words }) {
  const counts = new Int32Array(cells.length);
  const cellOf = blockCell.values;
  for (let block = 0; block < blockCount; block += 1) {
    const bits = words[block] | 0;
    if (bits !== 0) counts[cellOf[block]] += countBits(bits);
  }
  return counts;
}

/** Clears the slots of a cell whose rate is out of range, and returns how many are left. */
function trimToRates(words, { blocks }, rates, min, max) {
  let count = 0;
  for (const block of blocks) {
    words[block] = withinRates(rates, block, words[block] | 0, min, max);
    count += countBits(words[block] | 0);
  }
  return count;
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
  return { slots, total, facets: tally.toFacets() };
}

/** The `slots` that pass every filter, among `textSlots` if given, with their `total` and `facets`. */
export function filterSlots(index, filters, textSlots) {
  const { industry, minRateCents: min = 0, maxRateCents: max = MAX_RATE_CENTS } = filters;
  const { space } = index;
  const slots = narrow(index, filters, textSlots);
  if (!textSlots && isUnfiltered(filters)) return everyoneVisible(index, filters, slots);

  const wanted = industry ? industrySetOf(industry) : 0;
  const counts = countByCell(space, slots);
  const tally = new Tally();
  let total = 0;

  for (let at = 0; at < counts.length; at += 1) {
    let count = counts[at];
    if (count === 0) continue;
    const cell = space.cells[at];
    const bar = BARS[cell.bar];
    const inIndustry = wanted === 0 || (cell.industrySet & wanted) !== 0;
    if (inIndustry) tally.byBar[cell.bar] += count;

    if (bar.toCents < min || bar.fromCents > max) count = 0;
    else if (bar.fromCents < min || bar.toCents > max) {
      count = trimToRates(slots.words, cell, index.rates.values, min, max);
    }
    tally.addToIndustries(cell.industrySet, count);
    if (inIndustry && count > 0) total += count;
    else for (const block of cell.blocks) slots.words[block] = 0;
  }

  tally.available = filters.availableNow ? total : slots.intersection_size(index.available);
  return { slots, total, facets: tally.toFacets() };
}
