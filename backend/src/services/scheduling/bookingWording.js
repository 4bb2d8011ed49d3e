import { User } from '../../models/User.js';
import { toPerson } from '../members/people.js';
import { partnerIdOf } from './bookingViews.js';

/** What one side is told about a booking, with its time in that side's zone. */
export async function wordBookingFor(userId, booking) {
  const user = await User.findById(userId).lean();
  const partner = await User.findById(partnerIdOf(booking, userId)).lean();
  const when = booking.startAt.toLocaleString('en', {
    timeZone: user.timezone,
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
  return {
    user,
    partnerName: toPerson(partner).displayName,
    time: `${when.replace(/\s/g, ' ')}, for ${booking.durationMin} minutes.`,
  };
}
