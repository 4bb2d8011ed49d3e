import { createTurns } from '../../platform/turns.js';

const inTurn = createTurns();
const unfinished = new Set();

/**
 * Runs one room's changes in order within this process. They would be as right without it, but 20
 * people joining at once would spend their time on write conflicts. Never call it inside a
 * transaction, which the turn ahead might be waiting for.
 */
export function takeTurn(roomId, work) {
  const turn = inTurn(roomId, () => work());
  unfinished.add(turn);
  return turn.finally(() => unfinished.delete(turn));
}

export const allTurnsTaken = () => Promise.allSettled(unfinished);
