import { setBit } from './bits.js';

const KEPT_LIMITS = 64;

/**
 * A column that is filtered by "at least". Few limits are ever asked for (four stars, the end of
 * today in some zone), so the answer for each is a bitset that edits keep true.
 */
export class Threshold {
  #space;
  #column;
  #slotsByLimit = new Map();

  constructor(space) {
    this.#space = space;
    this.#column = space.column(Float64Array);
  }

  at(slot) {
    return this.#column.values[slot];
  }

  set(slot, value) {
    this.#column.values[slot] = value;
    for (const [limit, slots] of this.#slotsByLimit) setBit(slots, slot, value >= limit);
  }

  /** May include empty slots. */
  atLeast(limit) {
    if (!this.#slotsByLimit.has(limit)) {
      const slots = this.#spareBitset();
      const { values } = this.#column;
      for (let slot = 0; slot < values.length; slot += 1)
        if (values[slot] >= limit) slots.add(slot);
      this.#slotsByLimit.set(limit, slots);
    }
    return this.#slotsByLimit.get(limit);
  }

  #spareBitset() {
    if (this.#slotsByLimit.size < KEPT_LIMITS) return this.#space.bitset();
    const [[oldest, slots]] = this.#slotsByLimit;
    this.#slotsByLimit.delete(oldest);
    slots.words.fill(0);
    return slots;
  }
}
