import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';

const KEPT_MS = 7 * 24 * 60 * 60 * 1000;
const STARTED_AT = Date.now();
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
    hydrate: { queries: { gcTime: KEPT_MS } },
  },
});

/**
 * Spread into a query's options to keep its data on the device, for starting offline. Of each kind
 * (the key's first part) the newest 20 are kept, and of a paged query the first two pages.
 */
export const KEPT_ON_DEVICE = { meta: { persist: true }, gcTime: KEPT_MS };

/** Whether a query's data came from the device and has not been fetched again since. */
export const isFromEarlierRun = ({ dataUpdatedAt }) => dataUpdatedAt < STARTED_AT;

function newestOfEachKind(queries) {
  const counts = new Map();
  return [...queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(({ queryKey: [kind] }) => {
      counts.set(kind, (counts.get(kind) ?? 0) + 1);
      return counts.get(kind) <= STORED_PER_KIND;
    })
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchStatus: 'idle' },
    }));
}

const firstPages = (data) =>
  data?.pageParams
    ? {
        pages: data.pages.slice(0, STORED_PAGES),
        pageParams: data.pageParams.slice(0, STORED_PAGES),
      }
    : data;

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'queries',
  serialize: ({ clientState, ...stamp }) =>
    JSON.stringify({
      ...stamp,
      clientState: { mutations: [], queries: newestOfEachKind(clientState.queries) },
    }),
});

/** Loads the kept queries, and stores them again whenever they change. */
export async function restoreQueries() {
  const [, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: KEPT_MS,
    buster: Constants.expoConfig.version,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        Boolean(meta?.persist) && state.data !== undefined && state.status !== 'pending',
      serializeData: firstPages,
    },
  });
  // The library discards a cache that it cannot read; the app then starts without one.
  await restored.catch(() => {});
}

export async function clearQueries() {
  queryClient.clear();
  await persister.removeClient();
}
