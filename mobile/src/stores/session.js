import { create } from 'zustand';

/** `status` is starting, signedOut or signedIn. `services/session.js` changes it. */
export const useSessionStore = create(() => ({
  status: 'starting',
  me: null,
}));

/** The signed-in account. It is never null under `app/(member)/`. */
export const useMe = () => useSessionStore((state) => state.me);
export const getMe = () => useSessionStore.getState().me;
