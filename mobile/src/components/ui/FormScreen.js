import { useState } from 'react';
import { useSystemBack } from '@/hooks/useSystemBack';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { ErrorNotice } from './Notice';
import { goBack, Screen } from './Screen';

/** A Screen for a `useForm`: its error and button in the footer, and a question before typing is lost. */
export function FormScreen({ form, submitTitle, blocked, children, ...props }) {
  const [leaving, setLeaving] = useState(false);
  useSystemBack(form.isDirty, () => setLeaving(true));
  return (
    <Screen
      onBack={() => (form.isDirty ? setLeaving(true) : goBack())}
      footer={
        <>
          <ErrorNotice error={form.error} />
          <Button title={submitTitle} busy={form.busy} disabled={blocked} onPress={form.submit} />
        </>
      }
      {...props}
    >
      {children}
      {leaving && (
        <ConfirmDialog
          destructive
          title="Leave without saving?"
          message="What you typed here will be lost."
          confirmTitle="Leave"
          cancelTitle="Keep editing"
          onConfirm={goBack}
          onClose={() => setLeaving(false)}
        />
      )}
    </Screen>
  );
}
