import { createdAt, defineModel, required } from '../platform/defineModel.js';

export const Review = defineModel(
  'Review',
  {
    sessionId: required(String),
    authorId: required(String),
    expertId: required(String),
    stars: required(Number),
    text: { type: String, default: '' },
    // Only an author's latest review of an expert is shown and counted.
    latest: { type: Boolean, default: true },
    createdAt,
  },
  {
    indexes: [
      [{ sessionId: 1 }, { unique: true }],
      [{ expertId: 1, latest: 1, _id: -1 }],
      [{ authorId: 1, expertId: 1 }],
    ],
  },
);
