import { stemmer } from 'stemmer';
import { INDUSTRY_LABELS } from '#common/industries.js';
import { Postings } from './Postings.js';
import { SYNONYM_TERMS } from './synonyms.js';
import { termsOf } from './terms.js';
import { TypoFinder } from './TypoFinder.js';

export const FIELDS = { title: 0, skills: 1, bio: 2 };
const LONGEST_KEYED_PREFIX = 4;
/** Prefixes this short cover thousands of terms, so each has postings of its own. */
export const LONGEST_MERGED_PREFIX = 2;

// The stemmer would file these under business, organization and university.
const FALSE_RELATIVES = new Set(['busy', 'organic', 'organ', 'universe', 'universal']);
const stemOf = (term) =>
  /^[a-z]{4,30}$/.test(term) && !FALSE_RELATIVES.has(term) ? stemmer(term) : term;

const newEntry = (term, number, shorter) => ({
  term,
  number,
  size: 0,
  postings: [null, null, null],
  visit: 0,
  family: null,
  shorter,
});

function append(lists, key, entry) {
  const list = lists.get(key);
  if (!list) return lists.set(key, [entry]).get(key);
  list.push(entry);
  return list;
}

/**
 * Every term in use, as an entry `{ term, number, size, postings }`. A profile is counted once for a term,
 * under the best field that holds it.
 */
export class Vocabulary {
  typos = new TypoFinder();
  #space;
  #entries = new Map();
  #terms = [''];
  #byPrefix = new Map();
  #mergedPrefixes = new Map();
  #byStem = new Map();
  #visit = 0;

  constructor(space) {
    this.#space = space;
    // A mistyped "lawyer" finds an attorney even when no profile says "lawyer".
    for (const term of SYNONYM_TERMS) this.#create(term);
  }

  /** The terms of a profile's name, its headline and each skill, each with its `entry`. */
  cardTermsOf({ displayName, headline, skills }) {
    return [displayName, headline, ...skills].map((text) => this.#termsOf(text));
  }

  add(slot, profile, cardTerms) {
    this.#entriesByField(profile, cardTerms).forEach((entries, field) => {
      for (const entry of entries) entry.size += 1;
      const lists = entries.map(({ postings }) => (postings[field] ??= new Postings()));
      for (const postings of lists) postings.add(slot, this.#space);
    });
  }

  remove(slot, profile) {
    this.#entriesByField(profile, this.cardTermsOf(profile)).forEach((entries, field) => {
      for (const entry of entries) {
        entry.size -= 1;
        entry.postings[field].remove(slot);
      }
    });
  }

  /** The entries of those terms that are known. */
  lookUp(terms) {
    const entries = [];
    for (const term of terms) {
      const entry = this.#entries.get(term);
      if (entry) entries.push(entry);
    }
    return entries;
  }

  termNumbered(number) {
    return this.#terms[number];
  }

  /** For a prefix of two characters or more. */
  startingWith(prefix) {
    const entries = this.#byPrefix.get(prefix.slice(0, LONGEST_KEYED_PREFIX)) ?? [];
    if (prefix.length <= LONGEST_KEYED_PREFIX) return entries;
    return entries.filter(({ term }) => term.startsWith(prefix));
  }

  /** One entry, numbered 0, for all the terms of titles and skills with a very short prefix. */
  mergedPrefix(prefix) {
    return this.#mergedPrefixes.get(prefix);
  }

  /** Words of the same family, such as investing and investment. */
  sharingStem(term) {
    return this.#entries.get(term)?.family ?? this.#byStem.get(stemOf(term)) ?? [];
  }

  #termsOf(text) {
    const terms = termsOf(text);
    for (const each of terms) each.entry = this.#entries.get(each.term) ?? this.#create(each.term);
    return terms;
  }

  #entriesByField({ industries, bio }, [inName, inHeadline, ...inSkills]) {
    const visit = (this.#visit += 1);
    const inIndustries = industries.map((industry) => this.#termsOf(INDUSTRY_LABELS[industry]));
    const fields = [[inName, inHeadline], [...inSkills, ...inIndustries], [this.#termsOf(bio)]];
    return fields.map((texts, field) => {
      const entries = [];
      for (const terms of texts) {
        for (let { entry } of terms) {
          while (entry && entry.visit !== visit) {
            entry.visit = visit;
            entries.push(entry);
            entry = field === FIELDS.bio ? null : entry.shorter;
          }
        }
      }
      return entries;
    });
  }

  #mergedPrefixFor(prefix) {
    if (prefix && !this.#mergedPrefixes.has(prefix)) {
      this.#mergedPrefixes.set(
        prefix,
        newEntry(prefix, 0, this.#mergedPrefixFor(prefix.slice(0, -1))),
      );
    }
    return this.#mergedPrefixes.get(prefix) ?? null;
  }

  #create(term) {
    const shorter = this.#mergedPrefixFor(term.slice(0, LONGEST_MERGED_PREFIX));
    const entry = newEntry(term, this.#terms.push(term) - 1, shorter);
    this.#entries.set(term, entry);
    this.typos.add(term);
    entry.family = append(this.#byStem, stemOf(term), entry);
    for (let length = 2; length <= Math.min(term.length, LONGEST_KEYED_PREFIX); length += 1) {
      append(this.#byPrefix, term.slice(0, length), entry);
    }
    return entry;
  }
}
