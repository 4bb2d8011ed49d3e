import { createdAt, defineModel, required } from '../platform/defineModel.js';

export const Block = defineModel(
  'Block',
  { blockerId: required(String), blockedId: required(String), createdAt },
  { indexes: [[{ blockerId: 1, blockedId: 1 }, { unique: true }], [{ blockedId: 1 }]] },
);
