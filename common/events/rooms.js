export const ROOM_EVENTS = {
  /** Server to everyone inside, not stored: the room with its `people`, after every change. */
  changed: 'room.changed',
  /** Server to one person, stored: `{ reason }`, when their time in the room has ended. */
  left: 'room.left',
};
