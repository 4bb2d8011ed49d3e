import { BLOCK_SIZE } from './SlotSpace.js';

const NO_BYTES = Buffer.alloc(0);

/**
 * One string for each slot, kept as bytes outside the JavaScript heap. A million strings on the
 * heap would double its size and lengthen every garbage collection.
 */
export class TextStore {
  #pages = [];
  #starts;
  #lengths;
  #pageEnds;

  constructor(space) {
    this.#starts = space.column(Uint32Array);
    this.#lengths = space.column(Uint32Array);
    this.#pageEnds = space.column(Uint32Array, 1);
  }

  read(slot) {
    const start = this.#starts.values[slot];
    return this.#pages[slot >>> 5].toString('utf8', start, start + this.#lengths.values[slot]);
  }

  /** A view of the store, to be copied before the next write. */
  firstBytes(slot, length) {
    const start = this.#starts.values[slot];
    return this.#pages[slot >>> 5].subarray(start, start + length);
  }

  write(slot, text) {
    const block = slot >>> 5;
    const length = Buffer.byteLength(text);
    const ends = this.#pageEnds.values;
    this.#lengths.values[slot] = 0;
    this.#pages[block] ??= NO_BYTES;
    if (ends[block] + length > this.#pages[block].length) this.#repack(block, length);
    this.#pages[block].write(text, ends[block]);
    this.#starts.values[slot] = ends[block];
    this.#lengths.values[slot] = length;
    ends[block] += length;
  }

  /** Moves a block's strings to a new page, leaving replaced ones behind. */
  #repack(block, extra) {
    const starts = this.#starts.values.subarray(block * BLOCK_SIZE, (block + 1) * BLOCK_SIZE);
    const lengths = this.#lengths.values.subarray(block * BLOCK_SIZE, (block + 1) * BLOCK_SIZE);
    const needed = lengths.reduce((sum, length) => sum + length, extra);
    const filled = lengths.reduce((count, length) => count + Math.sign(length), 1);
    const room = Math.min(8, (1.05 * BLOCK_SIZE) / filled);
    const page = Buffer.allocUnsafeSlow(Math.ceil(needed * room));
    let end = 0;
    lengths.forEach((length, at) => {
      if (length > 0) this.#pages[block].copy(page, end, starts[at], starts[at] + length);
      starts[at] = end;
      end += length;
    });
    this.#pages[block] = page;
    this.#pageEnds.values[block] = end;
  }
}
