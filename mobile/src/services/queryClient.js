import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import throttle from 'lodash/throttle';

const KEPT_MS = 7 * 24 * 60 * 60 * 1000;
const STARTED_AT = Date.now();
const STORAGE_KEY = 'queries';
// The last release that changed a kept reply's shape. The app's own version may be later.
const STORED_VERSION = '0.1.0';
const STORE_EVERY_MS = 1000;
const STORED_PER_KIND = 20;
const STORED_PAGES = 2;

// Requests are always tried, so being offline is an error to show and never a silent wait.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => error.status >= 500 && failures < 1,
    },
    mutations: { networkMode: 'always' },
  },
});

/**
 * Spread into a query's options to keep its data on the device, for starting offline. Of each kind
 * (the key's first part) the newest 20 are kept, and of a paged query the first two pages.
 */
export const KEPT_ON_DEVICE = { meta: { persist: true }, gcTime: KEPT_MS };

/** Whether a query's data came from the device and has not been fetched again since. */
export const isFromEarlierRun = ({ dataUpdatedAt }) => dataUpdatedAt < STARTED_AT;

const isKept = ({ meta, state }) => Boolean(meta?.persist) && state.data !== undefined;

function newestOfEachKind(queries) {
  const counts = new Map();
  return queries
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(({ queryKey: [kind] }) => {
      counts.set(kind, (counts.get(kind) ?? 0) + 1);
      return counts.get(kind) <= STORED_PER_KIND;
    });
}

const firstPages = (data) =>
  data?.pageParams
    ? {
        pages: data.pages.slice(0, STORED_PAGES),
        pageParams: data.pageParams.slice(0, STORED_PAGES),
      }
    : data;

function storeQueries() {
  const kept = newestOfEachKind(queryClient.getQueryCache().getAll().filter(isKept));
  const queries = kept.map(({ queryKey, state }) => ({
    queryKey,
    data: firstPages(state.data),
    updatedAt: state.dataUpdatedAt,
  }));
  const stored = JSON.stringify({ version: STORED_VERSION, queries });
  // A full disk costs only the offline copy.
  AsyncStorage.setItem(STORAGE_KEY, stored).catch(() => {});
}

const storeSoon = throttle(storeQueries, STORE_EVERY_MS, { leading: false });

// Writing everything again for a page that is not kept would cost frames in the middle of a scroll.
const isDeepPage = ({ state }) =>
  Boolean(state.fetchMeta?.fetchMore) && state.data.pages.length > STORED_PAGES;

queryClient.getQueryCache().subscribe(({ type, action, query }) => {
  if (!isKept(query)) return;
  const isNewData = action?.type === 'success' && (action.manual || !isDeepPage(query));
  if (type === 'removed' || isNewData) storeSoon();
});

/** Loads the kept queries. Those of another shape, or that cannot be read, are left. */
export async function restoreQueries() {
  const stored = await AsyncStorage.getItem(STORAGE_KEY)
    .then(JSON.parse)
    .catch(() => null);
  if (stored?.version !== STORED_VERSION) return;
  for (const { queryKey, data, updatedAt } of stored.queries) {
    if (Date.now() - updatedAt > KEPT_MS) continue;
    const options = queryClient.defaultQueryOptions({ ...KEPT_ON_DEVICE, queryKey });
    queryClient
      .getQueryCache()
      .build(queryClient, options)
      .setData(data, { updatedAt, manual: true });
  }
}

export async function clearQueries() {
  queryClient.clear();
  storeSoon.cancel();
  await AsyncStorage.removeItem(STORAGE_KEY);
}
