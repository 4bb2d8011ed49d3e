import { formatMoney } from '#common/money.js';
import { formatInstant, formatSoon, formatWhen } from '@/services/format';
import { useMe } from '@/stores/session';

/** Money in the installation's currency, and times in the member's zone. */
export function useFormat() {
  const { currency, timezone } = useMe();
  return {
    currencySign: formatMoney(0, currency).replace(/[\d.\s]/g, ''),
    money: (cents) => formatMoney(cents, currency),
    rate: (cents) => `${formatMoney(cents, currency)}/min`,
    time: (instant) => formatInstant(instant, 'time', timezone),
    day: (instant) => formatInstant(instant, 'day', timezone),
    date: (instant) => formatInstant(instant, 'date', timezone),
    soon: (instant) => formatSoon(instant, timezone),
    when: (instant) => formatWhen(instant, timezone),
  };
}
