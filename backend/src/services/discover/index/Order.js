import { BLOCK_SIZE } from './SlotSpace.js';

/**
 * One way to sort experts: a key for each slot, higher first, and each block's highest key. With
 * those, finding a page skips nearly every block, and no sorted list has to be kept.
 */
export class Order {
  constructor(space) {
    this.keys = space.column(Float64Array);
    this.blockBest = space.column(Float64Array, 1);
  }

  /** Keys are positive. An empty slot has 0. */
  set(slot, key) {
    const keys = this.keys.values;
    const block = slot >>> 5;
    const wasBest = keys[slot] === this.blockBest.values[block];
    keys[slot] = key;
    let best = Math.max(key, wasBest ? 0 : this.blockBest.values[block]);
    if (wasBest) {
      const first = block * BLOCK_SIZE;
      for (let other = first; other < first + BLOCK_SIZE; other += 1) {
        best = Math.max(best, keys[other]);
      }
    }
    this.blockBest.values[block] = best;
  }
}
