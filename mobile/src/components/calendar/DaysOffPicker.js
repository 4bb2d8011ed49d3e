import { BOOKING_HORIZON_DAYS } from '#common/scheduling.js';
import { Picker } from '@/components/ui';
import { comingDays } from '@/services/days';
import { serverNow } from '@/services/socket';

// Days off are chosen before they come into the time that can be booked.
const DAYS_AHEAD = 2 * BOOKING_HORIZON_DAYS;

export function DaysOffPicker({ timezone, ...choice }) {
  return (
    <Picker
      multiple
      label="Days off"
      placeholder="None"
      hint="Nobody can book these days. Bookings already made stay."
      options={comingDays(serverNow(), timezone, DAYS_AHEAD)}
      {...choice}
    />
  );
}
