import { defineModel } from '../platform/defineModel.js';

/** Wording that no public text may hold. The id is the term, in lower case. */
export const BannedTerm = defineModel('BannedTerm', {});
