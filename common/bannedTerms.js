// Scripts written without spaces have no word edges, so a term in them matches anywhere.
const UNSPACED = '\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}\\p{sc=Thai}\\p{sc=Lao}\\p{sc=Khmer}';
const TOKEN = new RegExp(`[${UNSPACED}]|(?:(?![${UNSPACED}])[\\p{L}\\p{M}\\p{N}\\p{Cf}])+`, 'gu');

// Upper then lower case folds ß, ς and the like; invisible characters hide nothing.
const fold = (word) =>
  word
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .toUpperCase()
    .toLowerCase()
    .replace(/i\u0307/g, 'i');

const wordsOf = (text) =>
  Array.from(text.matchAll(TOKEN), ({ 0: word, index }) => ({
    word: fold(word),
    start: index,
    end: index + word.length,
  })).filter(({ word }) => word);

/**
 * Builds `find(text)`, which lists `{ term, start, end }` for each whole banned word or phrase,
 * in any case and script. Matches are in order and do not overlap.
 */
export function createTermFinder(terms) {
  const phrasesByFirstWord = new Map();
  for (const term of terms) {
    const words = wordsOf(term).map(({ word }) => word);
    const phrases = [...(phrasesByFirstWord.get(words[0]) ?? []), { term, words }];
    phrasesByFirstWord.set(
      words[0],
      phrases.sort((a, b) => b.words.length - a.words.length),
    );
  }

  return function find(text) {
    const typed = wordsOf(text);
    const matches = [];
    for (let at = 0; at < typed.length; at += 1) {
      const phrase = phrasesByFirstWord
        .get(typed[at].word)
        ?.find(({ words }) => words.every((word, offset) => typed[at + offset]?.word === word));
      if (!phrase) continue;
      const { start } = typed[at];
      at += phrase.words.length - 1;
      matches.push({ term: phrase.term, start, end: typed[at].end });
    }
    return matches;
  };
}

export function bannedTermsMessage(matches) {
  const terms = [...new Set(matches.map(({ term }) => `“${term}”`))];
  return `Remove ${terms.join(', ')}: that wording is not allowed.`;
}
