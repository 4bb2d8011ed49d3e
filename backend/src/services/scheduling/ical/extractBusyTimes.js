import { DAY } from '../../../platform/clock.js';
import { mergeIntervals } from '../time/intervals.js';
import { startOfWallDay, toInstant, toWall } from '../time/wallClock.js';
import { CalendarProblem, tooComplex, unreadable } from './CalendarProblem.js';
import { calendarZones } from './calendarZones.js';
import { parseComponents } from './parseComponents.js';
import { recurrences } from './recurrences.js';

const REPEATS_AHEAD_MS = 2 * 366 * DAY;
const MAX_OCCURRENCES = 200_000;
const MAX_KEPT = 25_000;

const NO_ZONE = () => 0;

const blocksTime = ({ status, transparency }) =>
  status !== 'CANCELLED' && transparency !== 'TRANSPARENT';

/** Events by UID. Of two versions of one event, only the later counts. */
function seriesOf(events) {
  const versionKey = ({ uid, replaces }) => `${replaces?.wall} ${uid}`;
  const latest = new Map();
  for (const event of events) {
    const key = versionKey(event);
    latest.set(key, Math.max(latest.get(key) ?? 0, event.sequence || 0));
  }
  const series = new Map();
  for (const event of events) {
    if (event.uid && (event.sequence || 0) < latest.get(versionKey(event))) continue;
    const key = event.uid ?? event;
    if (!series.has(key)) series.set(key, []);
    series.get(key).push(event);
  }
  return series.values();
}

function* busyTimesOf(calendar, horizon) {
  const zoneNamed = calendarZones(calendar, horizon);
  const zoneOf = ({ tzid = calendar.defaultTzid, allDay }) =>
    allDay || !tzid ? NO_ZONE : zoneNamed(tzid);

  /** An end or an exception with no zone of its own is in the zone of the event's start. */
  const instantOf = (time, zone) =>
    toInstant(time.wall, time.tzid && zone !== NO_ZONE ? zoneNamed(time.tzid) : zone);

  function lengthOf({ begins, ends, length }) {
    const zone = zoneOf(begins);
    const given = ends ? instantOf(ends, zone) - instantOf(begins, zone) : (length ?? 0);
    return begins.allDay ? Math.max(DAY, given) : given;
  }

  function* occurrences(event, exceptions = []) {
    const { begins, rule, extraDates = [], skippedDates = [] } = event;
    const zone = zoneOf(begins);
    const skippedDays = new Set();
    const skippedInstants = new Set();
    for (const time of [...skippedDates, ...exceptions]) {
      if (time.allDay || begins.allDay) skippedDays.add(startOfWallDay(time.wall));
      else skippedInstants.add(instantOf(time, zone));
    }

    const length = lengthOf(event);
    const repeats =
      rule && !event.replaces
        ? recurrences(rule, { first: begins.wall, horizon, offsetAt: zone })
        : [];
    const starts = [
      ...[begins.wall, ...repeats].map((wall) => [toInstant(wall, zone), length]),
      ...extraDates.map((date) => [
        instantOf(date.begins, zone),
        date.ends || date.length ? lengthOf(date) : length,
      ]),
    ];
    for (const [start, span] of starts) {
      if (skippedInstants.has(start)) continue;
      if (skippedDays.size > 0 && skippedDays.has(startOfWallDay(toWall(start, zone)))) continue;
      yield { start, end: start + span, floating: zone === NO_ZONE };
    }
  }

  const { components = [] } = calendar;
  for (const series of seriesOf(components.filter(({ type }) => type === 'VEVENT'))) {
    const moved = series.flatMap(({ replaces }) => replaces ?? []);
    for (const event of series.filter(blocksTime)) {
      if (!event.begins) throw unreadable('one of its events has no start');
      yield* occurrences(event, event.replaces ? [] : moved);
    }
  }
  for (const { busyPeriods = [] } of components) {
    for (const period of busyPeriods) yield* occurrences(period);
  }
}

/** The oldest history gives way to the limit, but nothing that is still to come. */
function latestOf(intervals, now) {
  const merged = mergeIntervals(intervals);
  if (merged.at(-MAX_KEPT - 1)?.end > now - DAY) throw tooComplex();
  return merged.slice(-MAX_KEPT);
}

/**
 * The busy times in iCalendar text. `fixed` are instants. `floating` are wall times (all-day
 * events, and times with no zone), which fall wherever the owner lives when they are looked up.
 */
export function extractBusyTimes({ text, now }) {
  const fixed = [];
  const floating = [];
  for (const calendar of parseComponents(text)) {
    for (const busy of busyTimesOf(calendar, now + REPEATS_AHEAD_MS)) {
      (busy.floating ? floating : fixed).push(busy);
      if (fixed.length + floating.length > MAX_OCCURRENCES) throw tooComplex();
    }
  }
  return { fixed: latestOf(fixed, now), floating: latestOf(floating, now) };
}

/** The reader thread's entry. An error loses its class and code between threads. */
export default function extractInThread(task) {
  try {
    return { busyTimes: extractBusyTimes(task) };
  } catch (error) {
    const { code, message } =
      error instanceof CalendarProblem ? error : unreadable('it is damaged');
    return { problem: { code, message } };
  }
}
