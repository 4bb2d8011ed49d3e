import { Booking } from '../../models/Booking.js';
import { CalendarSource } from '../../models/CalendarSource.js';
import { Schedule } from '../../models/Schedule.js';
import { cancelAs } from './bookings.js';
import { closeFeed } from './feed.js';
import { changeFreeTime } from './nextBookable.js';

/** For an account that is being deleted: no hours, calendars, feed or bookings remain. */
export async function closeCalendar(userId) {
  await changeFreeTime([userId], async () => {
    await Schedule.updateOne({ _id: userId }, { weeklyHours: {}, daysOff: [] });
    await CalendarSource.deleteMany({ userId });
    await closeFeed(userId);
  });
  for (const booking of await Booking.find({ partyIds: userId, state: 'booked' }).lean()) {
    await cancelAs(userId, booking);
  }
}
