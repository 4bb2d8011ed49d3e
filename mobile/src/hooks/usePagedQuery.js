import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from '@/services/api';

/** An infinite query over a route that answers `{ items, nextCursor }`. */
export function usePagedQuery({
  path,
  params,
  queryKey = [path, params],
  get = api.get,
  ...options
}) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      get(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
}

/** The items of all loaded pages. */
export const itemsOf = (data) => data?.pages.flatMap((page) => page.items) ?? [];
