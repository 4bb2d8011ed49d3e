import { TypedFastBitSet } from 'typedfastbitset';

export const BLOCK_SIZE = 32;
const GROWTH = 1.2;

function resized(values, length) {
  const copy = new values.constructor(length);
  copy.set(values);
  return copy;
}

/**
 * Gives each expert a slot: a position in every bitset and column. The 32 slots of a block share
 * their industries and their bar of the rate histogram, so one count of a bitset's word serves
 * every facet at once.
 */
export class SlotSpace {
  blockCount = 0;
  /** Each set of industries in use, as a bit mask. A block names its set by position here. */
  industrySets = [];
  #freeSlots = new Map();
  #resizers = [];
  #scratch = [];
  #borrowed = 0;

  constructor(expectedSlots) {
    this.blockCapacity = 8 + Math.ceil(expectedSlots / BLOCK_SIZE);
    this.blockSet = this.column(Uint16Array, 1);
    this.blockBar = this.column(Uint8Array, 1);
  }

  /** A number for each slot, or for each block with a `perBlock` of 1, under `values`. */
  column(Type, perBlock = BLOCK_SIZE) {
    const column = { values: new Type(this.blockCapacity * perBlock) };
    this.#resizers.push(() => {
      column.values = resized(column.values, this.blockCapacity * perBlock);
    });
    return column;
  }

  /** A bitset that lives as long as the space. All have one length, so none ever regrows. */
  bitset() {
    const bitset = TypedFastBitSet.fromWords(new Uint32Array(this.blockCapacity));
    this.#resizers.push(() => {
      bitset.words = resized(bitset.words, this.blockCapacity);
    });
    return bitset;
  }

  /** A bitset to use until `returnAll`: empty, or a copy of `source`. */
  borrow(source) {
    const bitset = (this.#scratch[this.#borrowed] ??= this.bitset());
    this.#borrowed += 1;
    if (source) bitset.words.set(source.words);
    else bitset.words.fill(0);
    return bitset;
  }

  returnAll() {
    this.#borrowed = 0;
  }

  /** For reading only: it may be one of the given bitsets. */
  unionOf([first, ...rest]) {
    if (first && rest.length === 0) return first;
    return rest.reduce((union, bitset) => union.union(bitset), this.borrow(first));
  }

  fits(slot, industrySet, bar) {
    const block = slot >>> 5;
    return this.industriesOf(block) === industrySet && this.blockBar.values[block] === bar;
  }

  industriesOf(block) {
    return this.industrySets[this.blockSet.values[block]];
  }

  take(industrySet, bar) {
    const free = this.#freeSlotsOf(industrySet, bar);
    if (free.length === 0) {
      const end = (this.#addBlock(industrySet, bar) + 1) * BLOCK_SIZE;
      for (let back = 1; back <= BLOCK_SIZE; back += 1) free.push(end - back);
    }
    return free.pop();
  }

  release(slot) {
    const block = slot >>> 5;
    this.#freeSlotsOf(this.industriesOf(block), this.blockBar.values[block]).push(slot);
  }

  #freeSlotsOf(industrySet, bar) {
    const kind = (industrySet << 8) | bar;
    if (!this.#freeSlots.has(kind)) this.#freeSlots.set(kind, []);
    return this.#freeSlots.get(kind);
  }

  #addBlock(industrySet, bar) {
    if (this.blockCount === this.blockCapacity) {
      this.blockCapacity = Math.ceil(this.blockCapacity * GROWTH);
      for (const resize of this.#resizers) resize();
    }
    if (!this.industrySets.includes(industrySet)) this.industrySets.push(industrySet);
    const block = this.blockCount;
    this.blockCount += 1;
    this.blockSet.values[block] = this.industrySets.indexOf(industrySet);
    this.blockBar.values[block] = bar;
    return block;
  }
}
