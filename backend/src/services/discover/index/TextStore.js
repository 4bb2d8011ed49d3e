import { BLOCK_SIZE } from './SlotSpace.js';

const NO_BYTES = Buffer.alloc(0);

/**
 * One string of up to 64 KB for each slot, kept as bytes outside the JavaScript heap. A million strings on the
 * heap would double its size and lengthen every garbage collection.
 */
export class TextStore {
  #pages = [];
  #starts;
  #lengths;
  #pageEnds;
  #encoding;

  constructor(space, encoding) {
    this.#encoding = encoding;
    this.#starts = space.column(Uint32Array);
    this.#lengths = space.column(Uint16Array);
    this.#pageEnds = space.column(Uint32Array, 1);
  }

  /** The string, or its first `length` bytes. */
  read(slot, length = this.#lengths.values[slot], encoding = this.#encoding) {
    const start = this.#starts.values[slot];
    return this.#pages[slot >>> 5].toString(encoding, start, start + length);
  }

  write(slot, text) {
    const block = slot >>> 5;
    const length = Buffer.byteLength(text, this.#encoding);
    const ends = this.#pageEnds.values;
    // A block's last slot is taken last. Its page then needs no spare room until an edit.
    const fillsBlock = slot % BLOCK_SIZE === BLOCK_SIZE - 1 && this.#lengths.values[slot] === 0;
    this.#pages[block] ??= NO_BYTES;
    if (length > this.#lengths.values[slot]) {
      this.#lengths.values[slot] = 0;
      const fits = ends[block] + length <= this.#pages[block].length;
      if (fillsBlock || !fits) this.#repack(block, length, fillsBlock);
      this.#starts.values[slot] = ends[block];
      ends[block] += length;
    }
    this.#lengths.values[slot] = length;
    this.#pages[block].write(text, this.#starts.values[slot], length, this.#encoding);
  }

  /** Moves a block's strings to a new page, leaving replaced ones behind. */
  #repack(block, extra, exactly) {
    const starts = this.#starts.values.subarray(block * BLOCK_SIZE, (block + 1) * BLOCK_SIZE);
    const lengths = this.#lengths.values.subarray(block * BLOCK_SIZE, (block + 1) * BLOCK_SIZE);
    const needed = lengths.reduce((sum, length) => sum + length, extra);
    const filled = lengths.reduce((count, length) => count + Math.sign(length), 1);
    const room = exactly ? 1 : Math.min(8, (1.05 * BLOCK_SIZE) / filled);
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
