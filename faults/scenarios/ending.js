import { passTime } from '../actor.js';

const VANISHING_SHARE = 0.25;

/**
 * Lets a session run, then one of its `sides` (`{ actor, stop }`) either calls `hangUp(actor)` or
 * vanishes. Resolves when `isOver()`. Vanishing is noted in the journal for the audit.
 */
export async function runAndEnd({ sessionId, sides, hangUp, isOver }, { dice, journal }) {
  await passTime(dice.between(5, 200));
  const { actor, stop } = dice.one(sides);
  if (dice.chance(VANISHING_SHARE)) {
    journal.vanished.push({ sessionId, userId: actor.id, lastHeartbeatAt: await stop() });
  } else {
    await hangUp(actor);
  }
  await waitUntil(isOver, `Session ${sessionId} never ended.`);
}

export async function waitUntil(isTrue, complaint) {
  for (let polls = 0; !(await isTrue()); polls += 1) {
    if (polls > 120) throw new Error(complaint);
    await passTime(10);
  }
}

export const attendAll = (actors, sessionId) =>
  actors.map((actor) => ({ actor, stop: actor.attend(sessionId) }));

export const stopAll = (sides) => Promise.all(sides.map(({ stop }) => stop()));
