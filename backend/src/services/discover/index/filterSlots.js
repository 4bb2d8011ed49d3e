import { RATE_BAR_STARTS } from '#common/discover.js';
import { INDUSTRIES } from '#common/industries.js';
import { MAX_RATE_CENTS } from '#common/money.js';
import { countBits, industrySetOf, lowestSlot } from './bits.js';
import { soonnessOf } from './scores.js';

const BARS = RATE_BAR_STARTS.map((fromCents, bar) => ({
  fromCents,
  toCents: (RATE_BAR_STARTS[bar + 1] ?? MAX_RATE_CENTS + 1) - 1,
}));
const [OUTSIDE, PARTLY, INSIDE] = [0, 1, 2];

/** Applies the filters that no facet leaves out. */
function narrow(index, filters) {
  const { space, available } = index;
  const { textSlots, hiddenIds, language, availableNow, bookableBefore, minRating } = filters;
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

function countsByIndustry(industrySets, countsBySet) {
  const counts = INDUSTRIES.map(() => 0);
  industrySets.forEach((set, position) => {
    for (let rest = set; rest !== 0; rest &= rest - 1) {
      counts[lowestSlot(0, rest)] += countsBySet[position];
    }
  });
  const byName = {};
  INDUSTRIES.forEach((industry, position) => (byName[industry] = counts[position]));
  return byName;
}

/** The `slots` that pass every filter, their `total` and the `facets`, in one pass over blocks. */
export function filterSlots(index, filters) {
  const { industry, minRateCents: min = 0, maxRateCents: max = MAX_RATE_CENTS } = filters;
  const { industrySets, blockCount, blockSet, blockBar } = index.space;
  const slots = narrow(index, filters);
  const wanted = industry ? industrySetOf(industry) : 0;
  const reach = BARS.map(({ fromCents, toCents }) => {
    if (toCents < min || fromCents > max) return OUTSIDE;
    return fromCents >= min && toCents <= max ? INSIDE : PARTLY;
  });

  const [words, available, rates] = [slots.words, index.available.words, index.rates.values];
  const [sets, bars] = [blockSet.values, blockBar.values];
  const countsBySet = industrySets.map(() => 0);
  const countsByBar = BARS.map(() => 0);
  let total = 0;
  let availableNow = 0;
  for (let block = 0; block < blockCount; block += 1) {
    let bits = words[block] | 0;
    if (bits === 0) continue;
    const bar = bars[block];
    const inIndustry = wanted === 0 || (industrySets[sets[block]] & wanted) !== 0;
    let count = countBits(bits);
    if (inIndustry) countsByBar[bar] += count;
    if (reach[bar] !== INSIDE) {
      bits = reach[bar] === PARTLY ? withinRates(rates, block, bits, min, max) : 0;
      count = countBits(bits);
    }
    countsBySet[sets[block]] += count;
    words[block] = inIndustry ? bits : 0;
    if (!inIndustry) continue;
    total += count;
    availableNow += countBits(bits & available[block]);
  }

  const facets = {
    industries: countsByIndustry(industrySets, countsBySet),
    availableNow,
    rates: BARS.map(({ fromCents, toCents }, bar) => ({
      fromCents,
      toCents,
      count: countsByBar[bar],
    })),
  };
  return { slots, total, facets };
}
