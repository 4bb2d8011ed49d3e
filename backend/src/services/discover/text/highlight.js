import { INDUSTRY_LABELS } from '#common/industries.js';
import { jsonBytes } from '../../../platform/PreparedJson.js';
import { SKILLS_ON_A_CARD } from '../index/CardStore.js';
import { addSpan, spelledIn } from './spans.js';
import { termsOf } from './terms.js';

const SNIPPET_LEAD = 36;
const SNIPPET_LENGTH = 120;

const unquoted = (bytes) => bytes.slice(1, -1);
const SKILL_SEPARATOR = unquoted(jsonBytes(' · '));

/** Builds `test(term or its number)`, which gives one bit for each typed word that it answers. */
function createTermTest(vocabulary, words) {
  const bitsByTerm = new Map();
  const prefixes = [];
  words.forEach(({ readings }, position) => {
    const bit = 1 << position;
    for (const { entries } of readings) {
      for (const { term, number } of entries) {
        const bits = bitsByTerm.get(number) | bit;
        if (number) bitsByTerm.set(number, bits).set(term, bits);
        // A merged prefix stands for too many terms to list.
        else prefixes.push({ prefix: term, bit });
      }
    }
  });
  return (key) => {
    let bits = bitsByTerm.get(key) ?? 0;
    if (prefixes.length === 0) return bits;
    const term = typeof key === 'number' ? vocabulary.termNumbered(key) : key;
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

/** Adds a text's matching words to `spellings`, and returns which typed words it answers. */
function markText(text, test, spellings) {
  const spans = [];
  let found = 0;
  for (const { term, start, end } of termsOf(text)) {
    const bits = test(term);
    if (bits) addSpan(spans, start, end);
    found |= bits;
  }
  for (const spelling of spelledIn(text, spans)) {
    const bytes = unquoted(jsonBytes(spelling));
    if (!spellings.includes(bytes)) spellings.push(bytes);
  }
  return found;
}

/** Marks the words that a card's own text lacks. Returns the bio's snippet, if they are in it. */
function markElsewhere(index, slot, test, lacking, spellings) {
  let missing = lacking;
  for (const industry of index.cards.read(slot).industries) {
    if (missing) missing &= ~markText(INDUSTRY_LABELS[industry], test, spellings);
  }
  const bio = missing ? index.bios.read(slot) : '';
  const first = termsOf(bio).find(({ term }) => test(term) & missing);
  if (!first) return null;
  const snippet = excerpt(bio, first.start);
  markText(snippet, test, spellings);
  return jsonBytes(snippet);
}

/** The bytes of a card up to the end of three skills, the matching ones first. */
function withSkillsFirst(bytes, skills, matching) {
  const shown = Math.min(skills.length, SKILLS_ON_A_CARD);
  const inOrder = matching.every((skill, at) => skill === skills[at]);
  if (inOrder) return bytes.slice(0, skills[shown - 1].end);
  const ordered = [...matching, ...skills.filter(({ found }) => !found)];
  let start = bytes.slice(0, skills[0].start);
  for (let at = 0; at < shown; at += 1) {
    start += (at > 0 ? ',' : '') + bytes.slice(ordered[at].start, ordered[at].end);
  }
  return start;
}

/** Byte strings as one JSON string, or as several with a `separator` of `","`. */
const quoted = (parts, separator) => `"${parts.reduce((all, part) => all + separator + part)}"`;

/**
 * Builds `highlight(slot)`, which gives as JSON bytes a card's `match`, and its `start` up to the
 * end of three skills.
 */
export function createHighlighter(index, words) {
  const test = createTermTest(index.vocabulary, words);
  const everyWord = (1 << words.length) - 1;

  return function highlight(slot) {
    const { bytes, spans, inTitle, skills } = index.cards.findTerms(slot, test);
    const spellings = spelledIn(bytes, spans);
    const matching = skills.filter(({ found }) => found);
    const inSkills = matching.reduce((all, { found }) => all | found, 0);
    const missing = everyWord & ~(inTitle | inSkills);
    let snippet = missing ? markElsewhere(index, slot, test, missing, spellings) : null;
    if (!snippet && inSkills & ~inTitle) {
      const names = matching.map(({ start, end }) => bytes.slice(start + 1, end - 1));
      snippet = quoted(names, SKILL_SEPARATOR);
    }
    const spelled = spellings.length > 0 ? quoted(spellings, '","') : '';
    return {
      start: skills.length > 0 ? withSkillsFirst(bytes, skills, matching) : index.cards.start(slot),
      match: `{"words":[${spelled}],"snippet":${snippet}}`,
    };
  };
}
