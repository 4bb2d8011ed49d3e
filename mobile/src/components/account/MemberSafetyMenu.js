import { lazy, Suspense, useState } from 'react';
import { IconButton } from '@/components/ui';

// Its form brings the schema library, which a profile's first paint does not need.
const SafetySheet = lazy(() => import('./SafetySheet'));

/** A header button that offers to block or report `member`, a `{ id, displayName }`. */
export function MemberSafetyMenu({ member }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Block or report ${member.displayName}`}
        onPress={() => setOpen(true)}
      />
      <Suspense>{open && <SafetySheet member={member} onClose={() => setOpen(false)} />}</Suspense>
    </>
  );
}
