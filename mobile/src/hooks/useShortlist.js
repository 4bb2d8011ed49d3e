import { MutationObserver, useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { KEPT_ON_DEVICE, queryClient } from '@/services/queryClient';
import { toast } from '@/services/toast';
import { fetchExperts } from './useExpert';

export const MAX_COMPARED = 3;

const queryKey = ['shortlist'];
const FRESH_MS = 60_000;

export const useShortlist = (options) =>
  useQuery({
    ...KEPT_ON_DEVICE,
    queryKey,
    queryFn: ({ signal }) => fetchExperts('/shortlist', { signal }),
    staleTime: FRESH_MS,
    ...options,
  });

export const useIsShortlisted = (id) =>
  useShortlist({
    select: ({ items }) => items.some((item) => item.id === id),
  }).data ?? false;

function show(expert, shortlisted) {
  queryClient.setQueryData(queryKey, ({ items } = { items: [] }) => {
    const others = items.filter((item) => item.id !== expert.id);
    return { items: shortlisted ? [{ ...expert, match: null }, ...others] : others };
  });
}

/** Shows the change at once, saves changes in the order made, and takes back one that fails. */
export function setShortlisted(expert, shortlisted) {
  const change = new MutationObserver(queryClient, {
    mutationKey: queryKey,
    scope: { id: 'shortlist' },
    mutationFn: () => api[shortlisted ? 'put' : 'delete'](`/shortlist/${expert.id}`),
    async onMutate() {
      await queryClient.cancelQueries({ queryKey });
      show(expert, shortlisted);
    },
    onError(error) {
      show(expert, !shortlisted);
      toast(error.message);
    },
    onSettled() {
      const isLast = queryClient.isMutating({ mutationKey: queryKey }) === 1;
      if (isLast) queryClient.invalidateQueries({ queryKey });
    },
  });
  change.mutate().catch(() => {});
}
