import { jsonBytes } from '../../../platform/PreparedJson.js';
import { addSpan } from '../text/spans.js';
import { TextStore } from './TextStore.js';

export const SKILLS_ON_A_CARD = 3;

// A mark is a term's number (three bytes), and the start (two) and length (one) of its spelling in
// the card's JSON. A mark with the number 0 starts a skill, and that skill's terms follow it.
const MARK_BYTES = 6;
const LONGEST_SPELLING = 255;
const LONGER_IN_JSON = /[^ -~]|["\\]/;
const NAME_START = '{"displayName":'.length;
const HEADLINE_GAP = ',"headline":'.length;

const twoBytesAt = (bytes, at) => bytes.charCodeAt(at) | (bytes.charCodeAt(at + 1) << 8);

const markOf = (number, start, length) =>
  String.fromCharCode(
    number & 255,
    (number >> 8) & 255,
    number >> 16,
    start & 255,
    start >> 8,
    length,
  );

/** The marks of a text's terms, and where its JSON ends, given where it starts. */
function marksIn(text, terms, start) {
  const isPlain = !LONGER_IN_JSON.test(text);
  const offsetOf = (at) => (isPlain ? at + 1 : jsonBytes(text.slice(0, at)).length - 1);
  let marks = '';
  for (const term of terms) {
    const [from, to] = [offsetOf(term.start), offsetOf(term.end)];
    if (to - from <= LONGEST_SPELLING) marks += markOf(term.entry.number, start + from, to - from);
  }
  return { marks, end: start + offsetOf(text.length) + 1 };
}

/**
 * Each card as the bytes of its JSON, with the skills last, and then marks that say where its terms
 * are. A reply is cut from these: parsing, splitting into words and writing twenty cards would cost
 * more than finding them.
 */
export class CardStore {
  #records;
  #jsonLengths;
  #cuts;

  constructor(space) {
    this.#records = new TextStore(space, 'latin1');
    this.#jsonLengths = space.column(Uint16Array);
    this.#cuts = space.column(Uint16Array);
  }

  /** `terms` has a list for the name, the headline and each skill. */
  write(slot, { displayName, headline, skills, ...figures }, terms) {
    const head = jsonBytes({ displayName, headline, ...figures, skills: [] }).slice(0, -2);
    const inName = marksIn(displayName, terms[0], NAME_START);
    let marks = inName.marks + marksIn(headline, terms[1], inName.end + HEADLINE_GAP).marks;
    let start = head.length;
    this.#cuts.values[slot] = start;
    skills.forEach((skill, at) => {
      const inSkill = marksIn(skill, terms[at + 2], start);
      marks += markOf(0, start, 0) + inSkill.marks;
      if (at < SKILLS_ON_A_CARD) this.#cuts.values[slot] = inSkill.end;
      start = inSkill.end + 1;
    });
    const json = `${head}${jsonBytes(skills).slice(1)}}`;
    this.#jsonLengths.values[slot] = json.length;
    this.#records.write(slot, json + marks);
  }

  /** A card with all of its skills. */
  read(slot) {
    return JSON.parse(this.#records.read(slot, this.#jsonLengths.values[slot], 'utf8'));
  }

  /** A card's JSON bytes, up to the end of its third skill. */
  start(slot) {
    return this.#records.read(slot, this.#cuts.values[slot]);
  }

  /**
   * Looks for the terms to which `test(number)` gives bits. Returns the card's `bytes`, the `spans`
   * of those terms, the bits found `inTitle`, and the `skills` as `{ start, end, found }`.
   */
  findTerms(slot, test) {
    const bytes = this.#records.read(slot);
    const jsonLength = this.#jsonLengths.values[slot];
    const title = { start: 0, end: 0, found: 0 };
    const skills = [];
    const spans = [];
    let text = title;
    for (let at = jsonLength; at < bytes.length; at += MARK_BYTES) {
      const number = twoBytesAt(bytes, at) | (bytes.charCodeAt(at + 2) << 16);
      const found = number && test(number);
      if (number && !found) continue;
      const start = twoBytesAt(bytes, at + 3);
      if (found) {
        addSpan(spans, start, start + bytes.charCodeAt(at + 5));
        text.found |= found;
      } else {
        text.end = start - ','.length;
        skills.push((text = { start, end: jsonLength - ']}'.length, found: 0 }));
      }
    }
    return { bytes, spans, inTitle: title.found, skills };
  }
}
