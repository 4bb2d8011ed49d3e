import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from '@/services/api';

/** The options of an infinite query over a route that answers `{ items, nextCursor }`. */
export const pagedQuery = ({
  path,
  params,
  queryKey = [path, params],
  fetchPage = api.get,
  ...options
}) => ({
  queryKey,
  queryFn: ({ pageParam, signal }) =>
    fetchPage(path, { params: { ...params, cursor: pageParam }, signal }),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  ...options,
});

export const usePagedQuery = (options) => useInfiniteQuery(pagedQuery(options));

/** The items of all loaded pages. */
export const itemsOf = (data) => data?.pages.flatMap((page) => page.items) ?? [];
