import { router } from 'expo-router';
import { useEffect } from 'react';
import { SCHEDULING_EVENTS } from '#common/events/scheduling.js';
import { toast } from '@/components/ui/Toast';
import { reloadBookings } from '@/hooks/useCalendar';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { PushGateway } from '@/services/PushGateway';

function showReminder({ bookingId, title, body }) {
  const action = { title: 'Calendar', onPress: () => router.navigate('/calendar') };
  toast(`${title}. ${body}`, { action });
  PushGateway.notify({ tag: bookingId, title, body });
}

/** Shows reminders on any screen, and keeps the lists of bookings current. */
export default function BookingReminders() {
  useEffect(() => PushGateway.onReminder(showReminder), []);
  useSocketEvent(SCHEDULING_EVENTS.bookingChanged, reloadBookings);
  return null;
}
