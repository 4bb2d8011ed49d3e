import { useSessionStore } from '../session';

export const currentMember = () => useSessionStore.getState().me;

/** Work that began for one account stops when it has signed out meanwhile. */
export const isSignedInAs = (userId) =>
  useSessionStore.getState().status === 'signedIn' && currentMember().id === userId;
