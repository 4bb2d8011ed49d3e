import { FILLER_WORDS } from './fillerWords.js';
import { pairOf } from './terms.js';
import { wordsOf } from './words.js';

const MAX_WORDS = 8;

/** Unspaced text is searched by overlapping pairs of characters, which needs no dictionary. */
function typedWords(text) {
  const words = wordsOf(text.normalize('NFKC'));
  const joined = (first, second) =>
    first?.unspaced && second?.unspaced && first.end === second.start;
  return words.flatMap((word, at) => {
    const [before, after] = [words[at - 1], words[at + 1]];
    if (joined(word, after)) return { term: pairOf(word, after), literal: true };
    if (joined(before, word)) return [];
    if (word.unspaced) return { term: word.term, literal: true };
    const phrase = (after && pairOf(word, after)) ?? (before && pairOf(before, word));
    return { term: word.term, phrase, last: !after };
  });
}

/**
 * Turns typed text into the `words` to look for, each `{ term, phrase, literal, last }`, and the
 * `fillers` that were set aside. `sentence` says that it reads as a question and not as keywords.
 */
export function readQuery(text) {
  const typed = typedWords(text);
  const meant = typed.filter(({ term, phrase }) => phrase || !FILLER_WORDS.has(term));
  const words = meant.length > 0 ? meant : typed;
  return {
    words: [...new Map(words.map((word) => [word.term, word])).values()].slice(0, MAX_WORDS),
    fillers: typed.filter((word) => !words.includes(word)),
    sentence: typed.length > 2 || typed.length > words.length,
  };
}
