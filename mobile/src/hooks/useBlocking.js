import { useMutation } from '@tanstack/react-query';
import { api } from '@/services/api';
import { queryClient } from '@/services/queryClient';

export const blockPath = (memberId) => `/blocks/${memberId}`;

/** A mutation over `{ memberId, blocked }`. */
export function useSetBlocked(options) {
  return useMutation({
    async mutationFn({ memberId, blocked }) {
      const path = blockPath(memberId);
      await (blocked ? api.put(path) : api.delete(path));
      // A block changes what chats, profiles and lists may offer.
      queryClient.invalidateQueries();
    },
    ...options,
  });
}
