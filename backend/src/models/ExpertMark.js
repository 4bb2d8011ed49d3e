import { createdAt, defineModel, oneOf, required } from '../platform/defineModel.js';

/** An expert on a member's shortlist, or one whom the member waits to hear is available. */
export const ExpertMark = defineModel(
  'ExpertMark',
  {
    userId: required(String),
    kind: oneOf(['shortlist', 'alert']),
    expertId: required(String),
    createdAt,
  },
  {
    indexes: [[{ userId: 1, kind: 1, expertId: 1 }, { unique: true }], [{ expertId: 1, kind: 1 }]],
  },
);
