import { ROOM_HORIZON_DAYS } from '#common/rooms.js';
import { parseTimeOfDay } from '#common/scheduling.js';
import { formatInstant } from '../format';

const NEAR_DAYS = ['Today', 'Tomorrow'];

/** The days on which a room can start, from today in `timeZone`: `{ value: '2027-01-06', label }`. */
export function startDays(now, timeZone) {
  const digits = { year: 'numeric', month: 'numeric', day: 'numeric', timeZone };
  const parts = new Intl.DateTimeFormat('en', digits).formatToParts(now);
  const today = Object.fromEntries(parts.map(({ type, value }) => [type, Number(value)]));
  return Array.from({ length: ROOM_HORIZON_DAYS }, (_, ahead) => {
    const day = new Date(Date.UTC(today.year, today.month - 1, today.day + ahead));
    const label = NEAR_DAYS[ahead] ?? formatInstant(day, 'day', 'UTC');
    return { value: day.toISOString().slice(0, 10), label };
  });
}

/** A day and a typed time as the server takes them, or null when the time is unclear. */
export function localStart(day, typedTime) {
  const time = parseTimeOfDay(typedTime);
  return time && time < '24:00' ? `${day}T${time}:00` : null;
}
