import { DAY } from '../../platform/clock.js';

export const WEEK = 7 * DAY;

const A_MONDAY = Date.UTC(1970, 0, 5);

/** The Monday 00:00 UTC at or before `time`. */
export const mondayOf = (time) => new Date(time - ((time - A_MONDAY) % WEEK));

export const mondayAfter = (time) => new Date(+mondayOf(time) + WEEK);
