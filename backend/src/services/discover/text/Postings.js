/** The slots that hold one term in one field: a list while it is rare, a bitset once it is common. */
export class Postings {
  size = 0;
  #list = new Uint32Array(2);
  #bits = null;

  add(slot, space) {
    if (!this.#bits && this.size === this.#list.length) this.#grow(space);
    if (this.#bits) this.#bits.add(slot);
    else this.#list[this.size] = slot;
    this.size += 1;
  }

  remove(slot) {
    this.size -= 1;
    if (this.#bits) this.#bits.remove(slot);
    else this.#list[this.#list.indexOf(slot)] = this.#list[this.size];
  }

  addTo(bitset) {
    if (this.#bits) return void bitset.union(this.#bits);
    const { words } = bitset;
    const list = this.#list;
    for (let at = 0; at < this.size; at += 1) words[list[at] >>> 5] |= 1 << list[at];
  }

  #grow(space) {
    const longer = Math.ceil(this.size * 1.5);
    if (longer < Math.max(64, space.blockCapacity)) {
      const list = new Uint32Array(longer);
      list.set(this.#list);
      this.#list = list;
      return;
    }
    const bits = space.bitset();
    this.addTo(bits);
    this.#bits = bits;
    this.#list = null;
  }
}
