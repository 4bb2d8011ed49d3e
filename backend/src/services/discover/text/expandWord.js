import { formsOf } from './plurals.js';
import { synonymsOf } from './synonyms.js';
import { startsNearly, typosAllowed } from './TypoFinder.js';
import { LONGEST_MERGED_PREFIX } from './Vocabulary.js';

// What a match costs in the title, in the skills and in the bio. A field left out does not match.
// Everything else in Recommended is worth less than 2.5 together.
const PENALTIES = {
  exact: [0, 0.75, 6],
  synonym: [0.5, 1.25, 6],
  family: [1.25, 2],
  prefix: [4, 4, 9],
};
export const TYPO_PENALTY = 128;

const withoutBio = (penalties) => penalties.slice(0, 2);
const withTypos = (penalties, typos) => penalties.map((penalty) => penalty + typos * TYPO_PENALTY);

function matchAtLeast(readings, wanted) {
  const counted = new Set();
  let count = 0;
  for (const { entries } of readings) {
    for (const entry of entries) {
      if (!counted.has(entry)) count += entry.size;
      if (count >= wanted) return true;
      counted.add(entry);
    }
  }
  return false;
}

function asTyped(vocabulary, { term, phrase }) {
  const synonyms = [...synonymsOf(term), ...synonymsOf(phrase)];
  return [
    { entries: vocabulary.lookUp(formsOf(term)), penalties: PENALTIES.exact },
    { entries: vocabulary.lookUp(synonyms), penalties: PENALTIES.synonym },
    { entries: vocabulary.sharingStem(term), penalties: PENALTIES.family },
  ];
}

function asPrefix(vocabulary, term) {
  const entries =
    term.length > LONGEST_MERGED_PREFIX
      ? vocabulary.startingWith(term)
      : [vocabulary.mergedPrefix(term) ?? []].flat();
  return { entries, penalties: PENALTIES.prefix };
}

/** A word that some profile does use is probably meant, so its neighbours count for less. */
function asMistyped(vocabulary, { term, last }, typos, inUse) {
  const singular = term.endsWith('s') && !inUse ? vocabulary.typos.near(term.slice(0, -1), 1) : [];
  const near = vocabulary.lookUp(new Set([...vocabulary.typos.near(term, typos), ...singular]));
  const penalties = withTypos(PENALTIES.exact, typos);
  if (inUse) return [{ entries: near, penalties: withoutBio(penalties) }];
  const corrected = near.map((entry) => entry.term);
  const unfinished = last
    ? corrected.filter(({ length }) => length >= Math.max(5, term.length))
    : [];
  return [
    { entries: vocabulary.lookUp(new Set(corrected.flatMap(formsOf))), penalties },
    {
      entries: vocabulary.lookUp(new Set(corrected.flatMap(synonymsOf))),
      penalties: withTypos(PENALTIES.synonym, typos),
    },
    {
      entries: unfinished.flatMap((start) => vocabulary.startingWith(start)),
      penalties: withTypos(PENALTIES.prefix, typos),
    },
  ];
}

function asMistypedPrefix(vocabulary, term) {
  const alike = vocabulary.startingWith(term.slice(0, 2));
  const entries = alike.filter((entry) => startsNearly(entry.term, term));
  return { entries, penalties: withTypos(PENALTIES.prefix, 1) };
}

/**
 * The ways to read one typed word, each `{ entries, penalties }`. Typos are tried, nearest first,
 * until about `enough` profiles match: "cook" should not list book editors among many cooks.
 */
export function expandWord(vocabulary, word, enough) {
  const { term, literal, last } = word;
  if (literal) return [{ entries: vocabulary.lookUp([term]), penalties: PENALTIES.exact }];

  const readings = asTyped(vocabulary, word);
  if (last || !matchAtLeast(readings, 1)) readings.push(asPrefix(vocabulary, term));

  const allowed = typosAllowed(term);
  const inUse = matchAtLeast(readings, 1);
  for (let typos = 1; typos <= allowed && !matchAtLeast(readings, enough); typos += 1) {
    readings.push(...asMistyped(vocabulary, word, typos, inUse));
  }
  if (last && allowed > 0 && term.length > 4 && !matchAtLeast(readings, 1)) {
    readings.push(asMistypedPrefix(vocabulary, term));
  }
  return readings;
}
