import { MAX_RATE_CENTS } from '#common/money.js';

const DIGITS = MAX_RATE_CENTS.toString(2).length;

/**
 * Each slot's rate. A block also has a word for each binary digit of its rates, so that all 32 are
 * compared with a bound at once.
 */
export class Rates {
  #cents;
  #digits;

  constructor(space) {
    this.#cents = space.column(Uint16Array);
    this.#digits = space.column(Int32Array, DIGITS);
  }

  at(slot) {
    return this.#cents.values[slot];
  }

  set(slot, cents) {
    this.#cents.values[slot] = cents;
    const words = this.#digits.values;
    for (let digit = 0, at = (slot >>> 5) * DIGITS; digit < DIGITS; digit += 1, at += 1) {
      words[at] = (words[at] & ~(1 << slot)) | (((cents >> digit) & 1) << slot);
    }
  }

  /**
   * The bits of a block whose rate is at least `cents`, which lies in the block's `bar`. Each digit
   * overrules those below it, up to those that the whole bar shares.
   */
  atLeast(block, cents, { fromCents, toCents }) {
    const words = this.#digits.values;
    const digits = 32 - Math.clz32(fromCents ^ toCents);
    let bits = -1;
    for (let digit = 0, at = block * DIGITS; digit < digits; digit += 1, at += 1) {
      bits = (cents >> digit) & 1 ? bits & words[at] : bits | words[at];
    }
    return bits;
  }
}
