import addressParser from 'nodemailer/lib/addressparser';
import { formatMoney } from '#common/money.js';
import { settings } from '../../config/settings.js';
import { Booking } from '../../models/Booking.js';
import { BookingMail } from '../../models/BookingMail.js';
import { clock, MINUTE } from '../../platform/clock.js';
import { sendMail } from '../../providers/mail.js';
import { wordBookingFor } from './bookingWording.js';
import { writeInvitation } from './ical/writeCalendar.js';

const FIRST_RETRY_MS = 2 * MINUTE;
const MAX_ATTEMPTS = 10;
const SUBJECTS = { invitation: 'Booked', reminder: 'Reminder', cancellation: 'Cancelled' };

export const queueMails = ({ _id: bookingId, partyIds }, kind) =>
  BookingMail.insertMany(partyIds.map((userId) => ({ userId, bookingId, kind })));

function whatNext(booking, userId) {
  if (booking.state === 'cancelled') {
    return `${booking.cancelledBy === userId ? 'You' : 'They'} cancelled it. Nothing is charged.`;
  }
  const rate = formatMoney(booking.rateCents, settings.CURRENCY);
  const start =
    userId === booking.expertId
      ? 'Have the app open at that time, and they will call you.'
      : 'Call from Calendar when the time comes.';
  return `${start}\nThe booked rate is ${rate} a minute, after a free first minute.`;
}

async function compose({ _id, userId, kind }, booking) {
  const { user, partnerName, time } = await wordBookingFor(userId, booking);
  const [{ address: senderEmail }] = addressParser(settings.MAIL_FROM);
  const invitation = { booking, partnerName, recipientEmail: user.email, senderEmail };
  return {
    // The same on a retry, so that a mailbox can drop a copy sent just before a crash.
    messageId: `<${_id}@${senderEmail.split('@').at(-1)}>`,
    to: user.email,
    subject: `${SUBJECTS[kind]}: call with ${partnerName}`,
    text: `${time}\n\n${whatNext(booking, userId)}\n\n${settings.PUBLIC_URL}/calendar\n`,
    ...(kind !== 'reminder' && { icalEvent: writeInvitation(invitation) }),
  };
}

/** Sends a mail that is owed. Its next try is set first, which also keeps other processes off it. */
export async function sendQueuedMail(mail) {
  const { _id, bookingId, kind, attempts } = mail;
  const sendAt = clock.after(FIRST_RETRY_MS * 2 ** attempts);
  const claim = await BookingMail.updateOne({ _id, attempts }, { sendAt, attempts: attempts + 1 });
  if (claim.matchedCount === 0) return;

  const booking = await Booking.findById(bookingId).lean();
  const isStillNews = kind === 'cancellation' || booking.state === 'booked';
  if (isStillNews && attempts < MAX_ATTEMPTS) await sendMail(await compose(mail, booking));
  await BookingMail.deleteOne({ _id });
}
