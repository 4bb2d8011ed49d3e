import { hashKey, keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '@/services/api';
import { queryFromFilters } from '@/services/discover/filters';
import { isFromEarlierRun, KEPT_ON_DEVICE, queryClient } from '@/services/queryClient';
import { fetchExperts } from './useExpert';
import { pagedQuery } from './usePagedQuery';

const RETRIES_WHILE_STARTING = 5;
const RESULTS_FRESH_MS = 2000;
const SUGGESTIONS_FRESH_MS = 5 * 60_000;

function staleTime({ state }) {
  if (isFromEarlierRun(state)) return 0;
  // Reloading would reorder a list that the member has gone deep into, so only they can ask for it.
  return state.data.pages.length > 1 ? 'static' : RESULTS_FRESH_MS;
}

function searchQuery(filters) {
  const params = queryFromFilters(filters);
  return pagedQuery({
    ...KEPT_ON_DEVICE,
    // The plain list is a kind of its own, so that many searches cannot push it off the device.
    queryKey: [Object.keys(params).length > 0 ? 'search' : 'discover', params],
    path: '/experts',
    params,
    fetchPage: fetchExperts,
    staleTime,
    retry: (failures, error) =>
      error.code === 'search_starting' && failures < RETRIES_WHILE_STARTING,
    refetchOnWindowFocus: false,
  });
}

const suggestionsQuery = (q) => ({
  queryKey: ['suggestions', q],
  queryFn: ({ signal }) => api.get('/experts/suggestions', { params: { q }, signal }),
  staleTime: SUGGESTIONS_FRESH_MS,
});

/** Asks ahead for a search that is likely to follow, so that it can be drawn in one go. */
export function prefetchSearch(filters) {
  queryClient.prefetchInfiniteQuery(searchQuery(filters));
  queryClient.prefetchQuery(suggestionsQuery(filters.q));
}

function keepFirstPage(queryKey) {
  const { data, dataUpdatedAt } = queryClient.getQueryState(queryKey) ?? {};
  if (!(data?.pages.length > 1)) return;
  const first = { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
  queryClient.setQueryData(queryKey, first, { updatedAt: dataUpdatedAt });
}

/** The results for some filters. Each set has its own cache entry, so a slow reply replaces nothing. */
export function useExpertSearch(filters) {
  const options = searchQuery(filters);
  const searchKey = hashKey(options.queryKey);
  const query = useInfiniteQuery({ ...options, placeholderData: keepPreviousData });
  useEffect(() => () => keepFirstPage(JSON.parse(searchKey)), [searchKey]);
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
  const { data } = useQuery({ ...suggestionsQuery(q), placeholderData: keepPreviousData });
  return data?.items.map((item) => item.text) ?? [];
}
