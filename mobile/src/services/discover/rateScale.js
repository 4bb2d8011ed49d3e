import { RATE_BAR_STARTS } from '#common/discover.js';
import { MAX_RATE_CENTS } from '#common/money.js';

/** The slider's stops are the edges of the histogram's bars, so common rates get most of its length. */
export const RATE_STOPS = [...RATE_BAR_STARTS, MAX_RATE_CENTS];
const LAST = RATE_STOPS.length - 1;

/** Where a rate lies along the slider, from 0 to 1. A typed rate may lie between stops. */
export function positionOf(cents) {
  const bar = Math.max(0, RATE_BAR_STARTS.filter((start) => start <= cents).length - 1);
  return (bar + (cents - RATE_STOPS[bar]) / (RATE_STOPS[bar + 1] - RATE_STOPS[bar])) / LAST;
}

export const stopAt = (position) =>
  RATE_STOPS[Math.round(Math.min(1, Math.max(0, position)) * LAST)];
export const stopAbove = (cents) => RATE_STOPS.find((stop) => stop > cents) ?? RATE_STOPS[LAST];
export const stopBelow = (cents) =>
  RATE_STOPS.filter((stop) => stop < cents).pop() ?? RATE_STOPS[0];
