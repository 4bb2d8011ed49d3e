import { BLOCK_SIZE } from './SlotSpace.js';

/**
 * One way to sort experts: a key for each slot, higher first, and each block's highest key. A page
 * is found in the few best blocks, so no sorted list of experts has to be kept.
 */
export class Order {
  #blocks = [];
  #sorted = true;

  constructor(space) {
    this.keys = space.column(Float64Array);
    this.blockBest = space.column(Float64Array, 1);
  }

  /** Keys are positive. An empty slot has 0. */
  set(slot, key) {
    const [keys, blockBest] = [this.keys.values, this.blockBest.values];
    const block = slot >>> 5;
    const wasBest = keys[slot] === blockBest[block];
    keys[slot] = key;
    const first = block * BLOCK_SIZE;
    const best = wasBest
      ? Math.max(...keys.subarray(first, first + BLOCK_SIZE))
      : Math.max(key, blockBest[block]);
    if (best === blockBest[block]) return;
    blockBest[block] = best;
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
