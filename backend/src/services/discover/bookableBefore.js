import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../platform/clock.js';

const DAYS = { today: 1, week: 7 };
// Midnight falls on a quarter of an hour in every zone, and working it out costs more than a search.
const QUARTER_HOUR = 15 * MINUTE;
const ends = new LRUCache({ max: 2000 });

/** The midnight, in milliseconds, that ends `today` or the `week` of seven days in a time zone. */
export function bookableBefore(window, timezone, now) {
  const key = `${window} ${timezone} ${Math.floor(now / QUARTER_HOUR)}`;
  if (!ends.has(key)) {
    ends.set(key, startOfDay(addDays(new TZDate(now, timezone), DAYS[window])).getTime());
  }
  return ends.get(key);
}
