import { expandWord, TYPO_PENALTY } from './expandWord.js';
import { readQuery } from './readQuery.js';
import { FIELDS } from './Vocabulary.js';

/** Below this, a word was found in the title or the skills, whole and as typed or corrected. */
const PROMINENT_PENALTY = 4;
/** From here on, fewer than one profile in twenty holds the word. */
const TELLING_RARITY = 6;
const NAME_POINTS = 0.5;

/** The profiles that hold a word, as `levels` by rising penalty. Each includes those before it. */
function findWord(space, readings) {
  const found = [];
  for (const { entries, penalties } of readings) {
    for (let field = 0; field < penalties.length; field += 1) {
      const lists = [];
      for (const { postings } of entries) if (postings[field]?.size) lists.push(postings[field]);
      if (lists.length > 0) found.push({ penalty: penalties[field], lists });
    }
  }
  const levels = [];
  let level;
  for (const { penalty, lists } of found.sort((a, b) => a.penalty - b.penalty)) {
    if (penalty !== level?.penalty) {
      levels.push((level = { penalty, slots: space.borrow(level?.slots) }));
    }
    for (const postings of lists) postings.addTo(level.slots);
  }
  return { readings, levels, slots: level?.slots };
}

function matchEveryWord(space, words) {
  const slots = words.length > 1 ? space.borrow(words[0].slots) : words[0].slots;
  for (const word of words.slice(1)) slots.intersection(word.slots);
  const boosts = words.map(({ levels }) =>
    levels.map((level) => ({ slots: level.slots, points: 3 * TYPO_PENALTY - level.penalty })),
  );
  return { slots, boosts };
}

/** Profiles with two of the words, or with one that is rare or prominent. Rare words lead. */
function matchSomeWords(space, words, profileCount) {
  const slots = space.borrow();
  const seenOnce = space.borrow();
  const boosts = words.map((word) => {
    slots.union(space.borrow(word.slots).intersection(seenOnce));
    seenOnce.union(word.slots);
    const rarity = 1 + Math.round(Math.log2(profileCount / word.slots.size()));
    const typoFloor = word.levels[0].penalty - (word.levels[0].penalty % TYPO_PENALTY);
    return word.levels
      .filter(({ penalty }) => penalty < typoFloor + TYPO_PENALTY)
      .map((level) => {
        const shortfall = level.penalty - typoFloor;
        if (shortfall < PROMINENT_PENALTY || rarity >= TELLING_RARITY) slots.union(level.slots);
        const worth = Math.max(2, PROMINENT_PENALTY - shortfall / 2);
        return { slots: level.slots, points: (rarity * worth) / (typoFloor ? 2 : 1) };
      });
  });
  return { slots, boosts };
}

/** In "Will Smith" the filler word is a name, so beside a single word it still breaks ties. */
function nameBoost({ space, vocabulary }, { term }) {
  const slots = space.borrow();
  vocabulary.lookUp([term])[0]?.postings[FIELDS.title]?.addTo(slots);
  return [{ slots, points: NAME_POINTS }];
}

/**
 * Finds the profiles for typed text: their `slots`, the `boosts` that rank them, and the `words`
 * to mark on cards. When nobody has every word, the closest are taken and `partial` is true.
 * With `anyWord`, they are taken at once.
 */
export function matchText(index, text, { anyWord = false } = {}) {
  const { space, vocabulary, size } = index;
  const query = readQuery(text);
  const enough = 5 + size / 2000;
  const typed = query.words.map((word) => findWord(space, expandWord(vocabulary, word, enough)));
  const words = typed.filter(({ levels }) => levels.length > 0);
  const someUnknown = words.length < typed.length;
  if (words.length === 0 || (someUnknown && !query.sentence)) {
    return { slots: space.borrow(), boosts: [], words: [], partial: false };
  }

  const every = matchEveryWord(space, words);
  if (anyWord || every.slots.isEmpty()) {
    return { ...matchSomeWords(space, words, size), words, partial: true };
  }
  if (typed.length === 1 && query.fillers.length === 1) {
    every.boosts.push(nameBoost(index, query.fillers[0]));
  }
  return { ...every, words, partial: someUnknown };
}
