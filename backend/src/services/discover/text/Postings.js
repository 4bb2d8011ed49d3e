const SMALLEST_BITSET = 64;

// Most terms are rare, and a typed array's own fields take more room than a few numbers.
const numbers = (length) => (length <= 24 ? new Array(length).fill(0) : new Int32Array(length));

/**
 * The slots that hold one term in one field. Experts of a trade share blocks, so these are pairs of
 * a block and its bits, until a whole bitset is smaller.
 */
export class Postings {
  size = 0;
  #pairs = numbers(2);
  #length = 0;
  #bitset = null;

  add(slot, space) {
    this.size += 1;
    if (this.#length === this.#pairs?.length) this.#makeRoom(space);
    if (this.#bitset) return void (this.#bitset.words[slot >>> 5] |= 1 << slot);
    this.#pairs[this.#length] = slot >>> 5;
    this.#pairs[this.#length + 1] = 1 << slot;
    this.#length += 2;
  }

  remove(slot) {
    this.size -= 1;
    if (this.#bitset) return this.#bitset.remove(slot);
    const pairs = this.#pairs;
    for (let at = 0; at < this.#length; at += 2) {
      if (pairs[at] === slot >>> 5) pairs[at + 1] &= ~(1 << slot);
    }
  }

  addTo(bitset) {
    if (this.#bitset) return void bitset.union(this.#bitset);
    const { words } = bitset;
    const [pairs, length] = [this.#pairs, this.#length];
    for (let at = 0; at < length; at += 2) words[pairs[at]] |= pairs[at + 1];
  }

  /** Leaves one pair for each block in use. */
  #merge({ workspace }) {
    this.addTo(workspace);
    const [pairs, length] = [this.#pairs, this.#length];
    const { words } = workspace;
    this.#length = 0;
    for (let at = 0; at < length; at += 2) {
      const block = pairs[at];
      if (words[block] === 0) continue;
      pairs[this.#length] = block;
      pairs[this.#length + 1] = words[block] | 0;
      this.#length += 2;
      words[block] = 0;
    }
  }

  #makeRoom(space) {
    this.#merge(space);
    const wanted = 2 * Math.ceil(this.#length * 0.625 + 1);
    if (wanted <= this.#pairs.length) return;
    if (wanted < Math.max(SMALLEST_BITSET, space.blockCapacity)) {
      const pairs = numbers(2 * Math.ceil(this.#length * 0.75 + 1));
      for (let at = 0; at < this.#length; at += 1) pairs[at] = this.#pairs[at];
      this.#pairs = pairs;
      return;
    }
    const bitset = space.bitset();
    this.addTo(bitset);
    this.#bitset = bitset;
    this.#pairs = null;
  }
}
