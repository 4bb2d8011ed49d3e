import { BOOKING_HORIZON_DAYS, BOOKING_NOTICE_MINUTES } from '#common/scheduling.js';
import { Schedule } from '../../models/Schedule.js';
import { clock, DAY, MINUTE } from '../../platform/clock.js';
import { requireListedEarner } from '../earners/listing.js';
import { assertCanContact } from '../members/contact.js';
import { toPerson } from '../members/people.js';
import { accountZone, takenTimes } from './busyTimes.js';
import { freeSlots } from './time/freeSlots.js';

export const NOTICE_MS = BOOKING_NOTICE_MINUTES * MINUTE;

/** The starts on offer now: `from` and before `to`. */
export const offeredRange = () => ({
  from: clock.after(NOTICE_MS).getTime(),
  to: clock.after(BOOKING_HORIZON_DAYS * DAY).getTime(),
});

export async function requireBookableExpert(memberId, expertId) {
  await assertCanContact(memberId, expertId);
  return requireListedEarner(expertId);
}

/** The starts in a range at which both the expert and the member are free. */
export async function sharedFreeSlots({ expert, memberId, from, to, durationMin }) {
  const schedule = await Schedule.findById(expert._id).lean();
  if (!schedule) return [];
  const window = { start: from, end: to + durationMin * MINUTE };
  const taken = await takenTimes([expert, await accountZone(memberId)], window);
  const busy = [...taken.values()].flat();
  return [...freeSlots({ schedule, timezone: expert.timezone, busy, from, to, durationMin })];
}

export async function offerSlots({ memberId, expertId, durationMin }) {
  const expert = await requireBookableExpert(memberId, expertId);
  const starts = await sharedFreeSlots({ expert, memberId, durationMin, ...offeredRange() });
  return {
    expert: toPerson(expert),
    timezone: expert.timezone,
    rateCents: expert.rateCents,
    slots: starts.map((start) => new Date(start)),
  };
}
