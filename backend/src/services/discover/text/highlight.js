import { INDUSTRY_LABELS } from '#common/industries.js';
import { termsOf } from './terms.js';

const SNIPPET_LEAD = 36;
const SNIPPET_LENGTH = 120;

/** Builds `wordsMatching(term)`, which gives one bit for each typed word that the term answers. */
function createTermTest(words) {
  const bitsByTerm = new Map();
  const prefixes = [];
  words.forEach(({ readings }, position) => {
    const bit = 1 << position;
    for (const { entries, prefix } of readings) {
      if (prefix) prefixes.push({ prefix, bit });
      else for (const { term } of entries) bitsByTerm.set(term, bitsByTerm.get(term) | bit);
    }
  });
  return (term) => {
    let bits = bitsByTerm.get(term) ?? 0;
    for (const { prefix, bit } of prefixes) if (term.startsWith(prefix)) bits |= bit;
    return bits;
  };
}

/** A line of the text around `position`, cut at spaces where it has them. */
function excerpt(text, position) {
  let start = Math.max(0, position - SNIPPET_LEAD);
  const space = text.indexOf(' ', start);
  if (start > 0 && space >= 0 && space < position) start = space + 1;
  let end = start + SNIPPET_LENGTH;
  const lastSpace = text.lastIndexOf(' ', end);
  if (end < text.length && lastSpace > position) end = lastSpace;
  const line = text.slice(start, end).replaceAll('\n', ' ').toWellFormed();
  return `${start > 0 ? '…' : ''}${line}${end < text.length ? '…' : ''}`;
}

/** Which typed words a text answers, as `found`, and its `spellings` of them. */
function findMarks(text, wordsMatching) {
  const spans = [];
  let found = 0;
  for (const { term, start, end } of termsOf(text)) {
    const bits = wordsMatching(term);
    if (!bits) continue;
    found |= bits;
    // A pair overlaps its words, and they are marked as one.
    if (start < spans.at(-1)?.end) spans.at(-1).end = end;
    else spans.push({ start, end });
  }
  return { found, spellings: spans.map(({ start, end }) => text.slice(start, end)) };
}

/**
 * Builds `highlight(card, readBio)`, which gives a card's `match` and its `skills` with the
 * matching ones first. The bio is read only for words that the card does not show.
 */
export function createHighlighter(words) {
  const wordsMatching = createTermTest(words);
  const everyWord = (1 << words.length) - 1;
  // The cards of one page tend to share their skills.
  const marksByText = new Map();

  return function highlight({ displayName, headline, skills, industries }, readBio) {
    const spellings = [];
    function mark(text) {
      let marks = marksByText.get(text);
      if (!marks) marksByText.set(text, (marks = findMarks(text, wordsMatching)));
      for (const spelling of marks.spellings) {
        if (!spellings.includes(spelling)) spellings.push(spelling);
      }
      return marks.found;
    }

    let missing = everyWord & ~(mark(displayName) | mark(headline));
    const matching = skills.filter(mark);
    const inSkills = matching.reduce((found, skill) => found | mark(skill), 0);
    let snippet = missing & inSkills ? matching.join(' · ') : null;
    missing &= ~inSkills;
    for (const industry of industries) if (missing) missing &= ~mark(INDUSTRY_LABELS[industry]);
    if (missing) {
      const bio = readBio();
      const first = termsOf(bio).find(({ term }) => wordsMatching(term) & missing);
      if (first) mark((snippet = excerpt(bio, first.start)));
    }
    const others = skills.filter((skill) => !matching.includes(skill));
    return { skills: matching.concat(others), match: { words: spellings, snippet } };
  };
}
