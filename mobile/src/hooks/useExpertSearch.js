import { hashKey, keepPreviousData, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { api } from '@/services/api';
import {
  filtersFromParams,
  paramsFromFilters,
  queryFromFilters,
} from '@/services/discover/filters';
import { isFromEarlierRun, KEPT_ON_DEVICE, queryClient } from '@/services/queryClient';
import { fetchExperts } from './useExpert';
import { usePagedQuery } from './usePagedQuery';

const RETRIES_WHILE_STARTING = 5;
const SUGGESTIONS_FRESH_MS = 5 * 60_000;

/** Discover's filters and view, which live in the address. */
export function useDiscoverParams() {
  const params = useLocalSearchParams();
  const filters = filtersFromParams(params);
  return {
    filters,
    change: (changes) => router.setParams(paramsFromFilters({ ...filters, ...changes })),
    view: params.view === 'deck' ? 'deck' : 'list',
    setView: (view) => router.setParams({ view: view === 'deck' ? view : undefined }),
  };
}

// Reloading would reorder a list that the member has gone deep into, so only they can ask for it.
const staleTime = ({ state }) =>
  state.data?.pages.length > 1 && !isFromEarlierRun(state) ? 'static' : 0;

function keepFirstPage(queryKey) {
  const { data, dataUpdatedAt } = queryClient.getQueryState(queryKey) ?? {};
  if (!(data?.pages.length > 1)) return;
  const first = { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
  queryClient.setQueryData(queryKey, first, { updatedAt: dataUpdatedAt });
}

/** The results for some filters. Each set has its own cache entry, so a slow reply replaces nothing. */
export function useExpertSearch(filters) {
  const params = queryFromFilters(filters);
  // The plain list is a kind of its own, so that many searches cannot push it off the device.
  const searchKey = hashKey([Object.keys(params).length > 0 ? 'search' : 'discover', params]);
  const queryKey = useMemo(() => JSON.parse(searchKey), [searchKey]);

  const query = usePagedQuery({
    ...KEPT_ON_DEVICE,
    queryKey,
    path: '/experts',
    params,
    get: fetchExperts,
    staleTime,
    retry: (failures, error) =>
      error.code === 'search_starting' && failures < RETRIES_WHILE_STARTING,
    placeholderData: keepPreviousData,
    refetchOnWindowFocus: false,
  });

  useEffect(() => () => keepFirstPage(queryKey), [queryKey]);

  return { query, searchKey, summary: query.data?.pages[0] };
}

/** The total and counts that some filters would give, for the filter sheet. */
export function useSearchPreview(filters) {
  const params = { ...queryFromFilters(filters), limit: 1 };
  return useQuery({
    queryKey: ['searchPreview', params],
    queryFn: ({ signal }) => api.get('/experts', { params, signal }),
    placeholderData: keepPreviousData,
  });
}

export function useSuggestions(q) {
  const { data } = useQuery({
    queryKey: ['suggestions', q],
    queryFn: ({ signal }) => api.get('/experts/suggestions', { params: { q }, signal }),
    placeholderData: keepPreviousData,
    staleTime: SUGGESTIONS_FRESH_MS,
  });
  return data?.items.map((item) => item.text) ?? [];
}
