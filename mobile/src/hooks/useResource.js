import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { queryClient } from '@/services/queryClient';

/** A query over a route with no arguments, under its path. */
export const useResource = (path) => useQuery({ queryKey: [path], queryFn: () => api.get(path) });

/** Replaces what `useResource(path)` holds, on the server and on screen. */
export async function saveResource(path, body) {
  const saved = await api.put(path, body);
  queryClient.setQueryData([path], saved);
  return saved;
}
