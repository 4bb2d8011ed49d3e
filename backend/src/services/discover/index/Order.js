import { BLOCK_SIZE } from './SlotSpace.js';

/**
 * One way to sort experts: a key for each slot, higher first, and each block's highest key. A page
 * is found in the few best blocks, so no sorted list of experts has to be kept.
 */
export class Order {
  /** No key is above it. */
  ceiling = 0;
  #blocks = [];
  #sorted = true;

  constructor(space) {
    this.keys = space.column(Float64Array);
    this.blockBest = space.column(Float64Array, 1);
  }

  /** Keys are positive. An empty slot has 0. */
  set(slot, key) {
    const keys = this.keys.values;
    const block = slot >>> 5;
    let best = this.blockBest.values[block];
    const wasBest = keys[slot] === best;
    keys[slot] = key;
    if (wasBest) {
      best = 0;
      const first = block * BLOCK_SIZE;
      for (let at = first; at < first + BLOCK_SIZE; at += 1) if (keys[at] > best) best = keys[at];
    }
    best = Math.max(key, best);
    if (best === this.blockBest.values[block]) return;
    this.blockBest.values[block] = best;
    this.ceiling = Math.max(best, this.ceiling);
    while (this.#blocks.length <= block) this.#blocks.push(this.#blocks.length);
    this.#sorted = false;
  }

  /** Few edits change a block's best key, and sorting a nearly sorted list takes one pass. */
  blocksBestFirst() {
    const best = this.blockBest.values;
    if (!this.#sorted) this.#blocks.sort((a, b) => (best[a] > best[b] ? -1 : +(best[a] < best[b])));
    this.#sorted = true;
    return this.#blocks;
  }
}
