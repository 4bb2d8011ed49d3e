import { BOOKING_HORIZON_DAYS } from '#common/scheduling.js';
import { Picker } from '@/components/ui';
import { formatInstant } from '@/services/format';
import { serverNow } from '@/services/socket';

// Days off are chosen before they come into the time that can be booked.
const DAYS_AHEAD = 2 * BOOKING_HORIZON_DAYS;

function comingDays(timeZone) {
  const numeric = { year: 'numeric', month: 'numeric', day: 'numeric', timeZone };
  const today = new Intl.DateTimeFormat('en-US', numeric).format(serverNow());
  const [month, day, year] = today.match(/\d+/g).map(Number);
  return Array.from({ length: DAYS_AHEAD }, (_, ahead) => {
    const date = new Date(Date.UTC(year, month - 1, day + ahead));
    return { value: date.toISOString().slice(0, 10), label: formatInstant(date, 'day', 'UTC') };
  });
}

export function DaysOffPicker({ timezone, ...choice }) {
  return (
    <Picker
      multiple
      label="Days off"
      placeholder="None"
      hint="Nobody can book these days. Bookings already made stay."
      options={comingDays(timezone)}
      {...choice}
    />
  );
}
