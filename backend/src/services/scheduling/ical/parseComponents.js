// node-ical reads a time with no zone, and every all-day event, in the server's zone, and merges
// events that share a UID. The handlers below keep each time as `{ wall, tzid, allDay }` instead.
// They change the library's own table, so this module is loaded only in the reader's thread.
import ical from 'node-ical';
import { CalendarProblem, unreadable } from './CalendarProblem.js';

const { DTSTART: readDate, END: closeComponent } = ical.objectHandlers;

const TIME = /^(\d{8})(?:T(\d{6})(Z)?)?$/i;
const DURATION = /^\+?P(?=T?\d)(\d+W)?(\d+D)?(T(\d+H)?(\d+M)?(\d+S)?)?$/i;
const LINE = /^([\w-]+)((?:;[\w-]+=(?:"[^"]*"|[^":;])*)*):(.*)$/;

const tidyZoneName = (name) => name.replace(/["\\]/g, '').trim();

const parameterOf = (parameters, name) =>
  parameters.find((parameter) => parameter.startsWith(`${name}=`))?.slice(name.length + 1);

export function readTime(value, parameters = []) {
  const [, date, time, utc] = TIME.exec(value.trim()) ?? [];
  const digits = `${date}T${time ?? '000000'}Z`;
  const { start } = readDate(digits, [], {}, []);
  // A day that does not exist rolls over into the next month.
  if (!(start instanceof Date) || start.toISOString().replaceAll('-', '').slice(0, 8) !== date) {
    throw unreadable(`“${value.slice(0, 40)}” is not a date such as 20260308T130000`);
  }
  const zone = parameterOf(parameters, 'TZID');
  const tzid = utc ? 'UTC' : zone && decodeURIComponent(zone);
  return { wall: start.getTime(), tzid: time ? tzid : undefined, allDay: !time };
}

function readDuration(value) {
  if (!DURATION.test(value)) throw unreadable(`“${value.slice(0, 40)}” is not a length of time`);
  const span = { start: new Date(0), duration: value.toUpperCase() };
  closeComponent('VEVENT', [], span, [{}]);
  return span.end.getTime();
}

/** A date, or a period: `start/end` or `start/duration`. */
function readPeriod(value, parameters) {
  const [from, until] = value.trim().split('/');
  const begins = readTime(from, parameters);
  if (!until) return { begins };
  if (/^\+?P/i.test(until)) return { begins, length: readDuration(until) };
  return { begins, ends: readTime(until, parameters) };
}

const one = (field, read) => (value, parameters, component) =>
  Object.assign(component, { [field]: read(value, parameters) });

/** A property that can be given on several lines. */
const each = (field, read) => (value, parameters, component) => {
  (component[field] ??= []).push(read(value, parameters));
  return component;
};

/** One whose every line is also a list. */
const many = (field, read) => (value, parameters, component) => {
  for (const item of value.split(',')) {
    if (item.trim()) each(field, read)(item, parameters, component);
  }
  return component;
};

const upperCase = (value) => value.toUpperCase();

const readReplaced = (value, parameters) => ({
  ...readTime(value, parameters),
  range: parameterOf(parameters, 'RANGE'),
});

// Only these properties reach the parser, so no title, place or guest is ever held.
const HANDLERS = {
  END(type, parameters, component, stack) {
    const parent = stack.pop() ?? {};
    (parent.components ??= []).push(component);
    return parent;
  },
  UID: one('uid', String),
  SEQUENCE: one('sequence', Number),
  STATUS: one('status', upperCase),
  TRANSP: one('transparency', upperCase),
  DTSTART: one('begins', readTime),
  DTEND: one('ends', readTime),
  DURATION: one('length', readDuration),
  RRULE: each('rules', upperCase),
  EXRULE: each('skipRules', upperCase),
  RDATE: many('extraDates', readPeriod),
  EXDATE: many('skippedDates', readTime),
  'RECURRENCE-ID': one('replaces', readReplaced),
  FREEBUSY: many('busyPeriods', readPeriod),
  TZID: one('tzid', tidyZoneName),
  TZOFFSETFROM: one('offsetFrom', String),
  TZOFFSETTO: one('offsetTo', String),
  'X-WR-TIMEZONE': one('defaultTzid', tidyZoneName),
};
Object.assign(ical.objectHandlers, HANDLERS);

/** A line in the one spelling that node-ical reads, or nothing if it has no bearing on time. */
function neededLine(line) {
  const name = /^[\w-]*/.exec(line)[0].toUpperCase();
  if (name !== 'BEGIN' && !Object.hasOwn(HANDLERS, name)) return [];
  const [, , parameters, value] = LINE.exec(line) ?? [];
  if (value === undefined) throw unreadable(`a ${name} line is damaged`);
  if (!value.trim() || /;FBTYPE=FREE/i.test(parameters)) return [];
  if (name === 'BEGIN') return [`BEGIN:${value.trim().toUpperCase()}`];
  const [, quoted, bare] = /;TZID=(?:"([^"]*)"|([^;]*))/i.exec(parameters) ?? [];
  const zone = tidyZoneName(quoted ?? bare ?? '');
  const [, range] = /;RANGE="?(\w+)/i.exec(parameters) ?? [];
  const kept = [zone && `TZID=${encodeURIComponent(zone)}`, range && `RANGE=${upperCase(range)}`];
  return [`${[name, ...kept].filter(Boolean).join(';')}:${value.trim()}`];
}

// Some writers put the colon of a zone's name, or the time itself, on the wrong side of the quotes.
const mendZoneQuotes = (line) =>
  line.replace(/^([\w-]+);TZID="?([^";]*):(\d{8}T[\dTZ,]+)"?\s*$/i, '$1;TZID="$2":$3');

/** The calendars in `text`, each with its `components`. */
export function parseComponents(text) {
  const start = text.search(/BEGIN:VCALENDAR/i);
  if (start < 0) {
    const hint = text.startsWith('PK') ? 'Unzip it, then choose' : 'Choose';
    throw new CalendarProblem(
      'not_a_calendar',
      `This is not a calendar. ${hint} an iCalendar (.ics) file or address.`,
    );
  }
  const lines = text
    .slice(start)
    .trim()
    .replace(/[\r\n]+/g, '\n')
    .replace(/\n[ \t]/g, '')
    .split('\n')
    .flatMap((line) => neededLine(mendZoneQuotes(line)));
  const { components } = ical.sync.parseICS(lines.join('\n'));
  // Half a calendar would show taken times as free.
  if (!components?.every(({ type }) => type === 'VCALENDAR')) {
    throw unreadable('it is cut off before its end');
  }
  return components;
}

/** The IANA name or fixed offset that node-ical knows a Windows zone's name by. */
export function windowsZone(tzid) {
  return readDate('20000101T000000', [`TZID=${tzid}`], {}, []).start.tz;
}
