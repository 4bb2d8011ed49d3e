import { EARLY_CALL_MINUTES } from '#common/scheduling.js';
import { Booking } from '../../models/Booking.js';
import { clock, MINUTE } from '../../platform/clock.js';

/**
 * The booking whose time has come, or null. A call in it may ring with the expert's toggle off, and
 * costs the lower of its `rateCents` and the current rate.
 */
export const findBookingInProgress = ({ memberId, expertId }) =>
  Booking.findOne({
    partyIds: memberId,
    state: 'booked',
    startAt: { $lte: clock.after(EARLY_CALL_MINUTES * MINUTE) },
    endAt: { $gt: clock.now() },
    expertId,
    memberId,
  })
    .sort({ rateCents: 1 })
    .lean();
