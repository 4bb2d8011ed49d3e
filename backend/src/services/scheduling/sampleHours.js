import { WEEKDAYS } from '#common/scheduling.js';
import { Schedule } from '../../models/Schedule.js';
import { clock } from '../../platform/clock.js';
import { rollNextBookable } from './nextBookable.js';

const INSERT_BATCH = 5000;
const WORKDAYS = WEEKDAYS.slice(1, 6);

const on = (days, ...ranges) =>
  Object.fromEntries(days.map((day) => [day, ranges.map(([from, to]) => ({ from, to }))]));

const WEEKS = [
  on(WORKDAYS, ['09:00', '17:00']),
  on(WORKDAYS, ['08:00', '12:00'], ['14:00', '18:00']),
  on(WEEKDAYS, ['10:00', '20:00']),
  on(WORKDAYS, ['18:00', '21:30']),
  on(['monday', 'wednesday', 'friday'], ['13:00', '18:00']),
  on(['tuesday', 'thursday'], ['07:30', '11:00']),
  on(['saturday', 'sunday'], ['10:00', '16:00']),
];

/** Gives made-up experts weekly hours and a next bookable time. Hours already set are kept. */
export async function giveSampleHours(expertIds) {
  const writes = expertIds.map((_id, index) => {
    const weeklyHours = WEEKS[index % WEEKS.length];
    const $setOnInsert = { weeklyHours, daysOff: [], revision: 0, recheckAt: clock.now() };
    return { updateOne: { filter: { _id }, update: { $setOnInsert }, upsert: true } };
  });
  for (let at = 0; at < writes.length; at += INSERT_BATCH) {
    await Schedule.collection.bulkWrite(writes.slice(at, at + INSERT_BATCH), { ordered: false });
  }
  await rollNextBookable();
}
