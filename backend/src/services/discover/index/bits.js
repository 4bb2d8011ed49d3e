import { INDUSTRIES } from '#common/industries.js';

export { hammingWeight as countBits } from 'typedfastbitset/lib/utils.js';

/** The slot of the lowest bit that is set in a block's word. */
export const lowestSlot = (block, bits) => (block << 5) + 31 - Math.clz32(bits & -bits);

/** 1 unless `bits` is 0. Loops over blocks use it where a branch would guess badly. */
export const oneIfAny = (bits) => (bits | -bits) >>> 31;

/** A list of industries as a bit mask, in the order of INDUSTRIES. */
export const industrySetOf = (industries) =>
  industries.reduce((set, industry) => set | (1 << INDUSTRIES.indexOf(industry)), 0);

export function setBit(bitset, slot, on) {
  if (on) bitset.add(slot);
  else bitset.remove(slot);
}
