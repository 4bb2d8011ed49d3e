export const SCHEDULING_EVENTS = {
  /** Stored, to both sides: a booking was made, cancelled or is over. `{ bookingId }` */
  bookingChanged: 'booking.changed',
  /** Stored, to both sides, 24 hours and 15 minutes before. `{ bookingId, title, body }` */
  reminder: 'booking.reminder',
};
