export const SPEED = 10;
const LEAP_EVERY_REAL_MS = 50_000;
const LEAP_MS = 14 * 24 * 3600_000;

/**
 * A clock that every process of a run works out alike from the start time. It runs ten times too
 * fast, and now and then leaps two weeks, which brings holds, Mondays and new months round.
 */
export function createRacingClock(startAt) {
  const start = +new Date(startAt);
  return {
    now() {
      const realMs = Date.now() - start;
      const leaps = Math.round(realMs / LEAP_EVERY_REAL_MS);
      return new Date(start + realMs * SPEED + leaps * LEAP_MS);
    },
  };
}
