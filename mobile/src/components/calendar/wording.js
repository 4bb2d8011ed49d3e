import upperFirst from 'lodash/upperFirst';
import { WEEKDAYS } from '#common/scheduling.js';

export const WEEK = [...WEEKDAYS.slice(1), WEEKDAYS[0]];

/** "Mon–Fri 09:00–17:00 · Sat 10:00–12:00", or "" when there are no hours. */
export function describeHours(weeklyHours) {
  const runs = [];
  for (const day of WEEK) {
    const hours = (weeklyHours[day] ?? []).map(({ from, to }) => `${from}–${to}`).join(', ');
    const name = upperFirst(day.slice(0, 3));
    if (runs.at(-1)?.hours === hours) runs.at(-1).days[1] = name;
    else runs.push({ hours, days: [name] });
  }
  return runs
    .filter(({ hours }) => hours)
    .map(({ days, hours }) => `${days.join('–')} ${hours}`)
    .join(' · ');
}
