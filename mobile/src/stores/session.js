import { useSessionStore } from '@/services/session';

export { useSessionStore };

/** The signed-in account. It is never null under `app/(member)/`. */
export const useMe = () => useSessionStore((state) => state.me);
export const getMe = () => useSessionStore.getState().me;
