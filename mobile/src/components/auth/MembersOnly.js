import { lazy, Suspense } from 'react';
import { useSessionStore } from '@/stores/session';

// These bring in the schema library, which a signed-in member's first page does without.
const SignIn = lazy(() => import('./SignIn'));
const Onboarding = lazy(() => import('./Onboarding'));

/** Sign-in and onboarding stand in for the screen at its own address, so a link survives them. */
export function MembersOnly({ children }) {
  const status = useSessionStore((state) => state.status);
  const onboarded = useSessionStore((state) => state.me?.onboarded);
  if (status === 'starting') return null;
  if (status === 'signedIn' && onboarded) return children;
  return <Suspense>{status === 'signedIn' ? <Onboarding /> : <SignIn />}</Suspense>;
}
