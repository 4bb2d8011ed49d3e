import { RRuleTemporal } from 'rrule-temporal';
import { DAY } from '../../../platform/clock.js';
import { toWall } from '../time/wallClock.js';
import { tooComplex, unreadable } from './CalendarProblem.js';
import { readTime } from './parseComponents.js';

const MAX_REPEATS_A_RULE = 20_000;

const stamp = (wall) => new Date(wall).toISOString().replace(/[-:]|\.\d+/g, '');

function lastWallTime(until, offsetAt) {
  const { wall, tzid, allDay } = readTime(until);
  if (allDay) return wall + DAY - 1000;
  return tzid ? toWall(wall, offsetAt) : wall;
}

/** Left unsaid, the library moves a rule on the 31st to the 28th after February, for good. */
function dayOfStart(parts, start) {
  if (parts.BYDAY || parts.BYMONTHDAY || parts.BYYEARDAY || parts.BYWEEKNO) return {};
  const BYMONTHDAY = start.getUTCDate();
  if (parts.FREQ === 'MONTHLY') return { BYMONTHDAY };
  if (parts.FREQ !== 'YEARLY') return {};
  return { BYMONTHDAY, BYMONTH: parts.BYMONTH ?? start.getUTCMonth() + 1 };
}

/**
 * The wall times at which `rule` repeats from `first` until `horizon`. Expanding on the wall clock
 * and converting afterwards is many times faster than expanding in a zone.
 */
export function recurrences(rule, { first, horizon, offsetAt }) {
  const pairs = rule.replaceAll(' ', '').split(';').filter(Boolean);
  const { UNTIL, ...parts } = Object.fromEntries(pairs.map((pair) => pair.split('=')));
  if (!parts.FREQ) throw unreadable(`the repeat rule “${rule.slice(0, 60)}” has no FREQ`);
  const last = Math.min(horizon, UNTIL ? lastWallTime(UNTIL, offsetAt) : Infinity);
  if (last < first) return [];

  const bounded = { ...parts, ...dayOfStart(parts, new Date(first)), UNTIL: stamp(last) };
  const text = Object.entries(bounded).map((pair) => pair.join('='));
  const rruleString = `DTSTART:${stamp(first)}\nRRULE:${text.join(';')}`;
  try {
    const repeats = new RRuleTemporal({ rruleString, maxIterations: MAX_REPEATS_A_RULE }).all();
    return repeats.map((time) => time.epochMilliseconds);
  } catch (error) {
    if (error.message.startsWith('Maximum iterations')) throw tooComplex();
    throw unreadable(`the repeat rule “${rule.slice(0, 60)}” is not valid`);
  }
}
