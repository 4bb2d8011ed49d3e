import { countBits, lowestSlot, oneIfAny } from './bits.js';

/**
 * A set of slots as the blocks that hold any, each with its bits. A search that finds few experts
 * then costs little, however many are listed.
 */
export class SlotList {
  length = 0;

  constructor(blockCapacity) {
    this.blocks = new Int32Array(blockCapacity + 1);
    this.bits = new Int32Array(blockCapacity + 1);
  }

  fillFrom({ words }) {
    const { blocks, bits } = this;
    let length = 0;
    for (let block = 0; block < words.length; block += 1) {
      const word = words[block] | 0;
      blocks[length] = block;
      bits[length] = word;
      length += oneIfAny(word);
    }
    this.length = length;
    return this;
  }

  /** Becomes a bitset's slots in a stretch of `order`, a list of blocks. */
  fillFromBlocks({ words }, order, start, end) {
    const { blocks, bits } = this;
    this.length = end - start;
    for (let at = start; at < end; at += 1) {
      blocks[at - start] = order[at];
      bits[at - start] = words[order[at]];
    }
    return this;
  }

  /** Becomes the slots that are in both a list and a bitset. */
  fillWithCommon(list, bitset) {
    return this.#select(list, bitset, 0);
  }

  removeAll(bitset) {
    return this.#select(this, bitset, -1);
  }

  countCommon({ words }) {
    const { blocks, bits, length } = this;
    let count = 0;
    for (let at = 0; at < length; at += 1) count += countBits(bits[at] & words[blocks[at]]);
    return count;
  }

  forEach(act) {
    for (let at = 0; at < this.length; at += 1) {
      for (let rest = this.bits[at]; rest !== 0; rest &= rest - 1) {
        act(lowestSlot(this.blocks[at], rest));
      }
    }
  }

  #select({ blocks: fromBlocks, bits: fromBits, length: fromLength }, { words }, flip) {
    const { blocks, bits } = this;
    let length = 0;
    for (let at = 0; at < fromLength; at += 1) {
      const block = fromBlocks[at];
      const word = fromBits[at] & (words[block] ^ flip);
      blocks[length] = block;
      bits[length] = word;
      length += oneIfAny(word);
    }
    this.length = length;
    return this;
  }
}
