import { getMe, useSessionStore } from '@/services/session';

export { getMe, useSessionStore };

/** The signed-in account. It is never null under `app/(member)/`. */
export const useMe = () => useSessionStore((state) => state.me);
