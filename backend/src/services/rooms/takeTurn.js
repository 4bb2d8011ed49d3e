const lastTurns = new Map();

/**
 * Runs one room's changes in order within this process. They would be as right without it, but 20
 * people joining at once would spend their time on write conflicts. Never call it inside a
 * transaction, which the turn ahead might be waiting for.
 */
export function takeTurn(roomId, work) {
  const turn = (lastTurns.get(roomId) ?? Promise.resolve()).then(work);
  const over = turn
    .catch(() => {})
    .then(() => {
      if (lastTurns.get(roomId) === over) lastTurns.delete(roomId);
    });
  lastTurns.set(roomId, over);
  return turn;
}

export const allTurnsTaken = () => Promise.all(lastTurns.values());
