import { ExpertProfile } from '../../models/ExpertProfile.js';

/** Counts a ring once its outcome is known. One that the caller cancelled is not counted. */
export const countRing = ({ expertId }, { answered }) =>
  ExpertProfile.updateOne(
    { _id: expertId },
    { $inc: { callsRung: 1, callsAnswered: answered ? 1 : 0 } },
  );
