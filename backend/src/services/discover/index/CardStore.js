import { STATUSES } from '#common/discover.js';
import { TextStore } from './TextStore.js';

export const SKILLS_ON_A_CARD = 3;

const ENDINGS = Object.fromEntries(
  STATUSES.map((status) => [status, Buffer.from(`],"status":"${status}","match":null}`)]),
);

/**
 * Each card as JSON with its skills last, so that cutting the bytes after the third skill gives
 * most of a reply's item. Parsing and writing twenty cards would cost more than finding them.
 */
export class CardStore {
  #json;
  #cuts;

  constructor(space) {
    this.#json = new TextStore(space);
    this.#cuts = space.column(Uint16Array);
  }

  write(slot, { skills, ...fields }) {
    const start = `${JSON.stringify(fields).slice(0, -1)},"skills":`;
    const shown = JSON.stringify(skills.slice(0, SKILLS_ON_A_CARD));
    this.#json.write(slot, `${start}${JSON.stringify(skills)}}`);
    this.#cuts.values[slot] = Buffer.byteLength(start + shown) - 1;
  }

  /** A card with all of its skills. */
  read(slot) {
    return JSON.parse(this.#json.read(slot));
  }

  /** The JSON of an item with no match, in two parts. */
  itemBytes(slot, status) {
    return [this.#json.firstBytes(slot, this.#cuts.values[slot]), ENDINGS[status]];
  }
}
