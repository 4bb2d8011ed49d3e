import { usePagedQuery } from './usePagedQuery';
import { useResource } from './useResource';

const SOURCES = {
  payouts: { path: '/earnings/payouts' },
  activity: { path: '/wallet/transactions', params: { account: 'earnings' } },
};

/** The balance, the insights and one of the two lists. Refreshing the list refreshes them all. */
export function useEarnings(list) {
  const balance = useResource('/earnings');
  const insights = useResource('/earnings/insights');
  const rows = usePagedQuery(SOURCES[list]);
  const refetch = () => Promise.all([balance, insights, rows].map((query) => query.refetch()));
  return { balance: { ...balance, refetch }, insights, rows: { ...rows, refetch } };
}
