import { useState } from 'react';
import { ExpertCard } from '@/components/expert/ExpertCard';
import {
  Button,
  ConfirmDialog,
  ErrorNotice,
  goBack,
  Screen,
  Section,
  toast,
} from '@/components/ui';
import { useEarnerForm } from '@/hooks/useEarnerForm';
import { AvailabilityCard } from './AvailabilityCard';
import { PayoutCard } from './PayoutCard';
import { ProfileCard } from './ProfileCard';
import { RateCard } from './RateCard';

const savedMessage = ({ listed, obstacle }) =>
  listed ? 'Saved. Your profile is in Discover.' : `Saved. ${obstacle?.message ?? ''}`.trim();

export function EarnEditor({ earner, rules }) {
  const [leaving, setLeaving] = useState(false);
  const form = useEarnerForm({
    earner,
    bannedTerms: rules.bannedTerms,
    onSaved: (saved) => toast(savedMessage(saved)),
  });
  const status = earner.available ? 'available' : 'offline';

  return (
    <Screen
      title="Earn"
      onBack={() => (form.isDirty ? setLeaving(true) : goBack())}
      footer={
        <>
          <ErrorNotice error={form.error} />
          <Button title="Save" busy={form.busy} disabled={form.isBlocked} onPress={form.submit} />
        </>
      }
    >
      <AvailabilityCard earner={earner} />
      <PayoutCard earner={earner} countries={rules.countries} />
      <RateCard form={form} />
      <ProfileCard earner={earner} form={form} />
      {form.draft.rateCents !== null && (
        <Section title="How members see you">
          <ExpertCard preview expert={{ ...earner, ...form.draft, status, nextBookableAt: null }} />
        </Section>
      )}
      {leaving && (
        <ConfirmDialog
          destructive
          title="Leave without saving?"
          message="Your changes to the rate and profile will be lost."
          confirmTitle="Leave"
          cancelTitle="Keep editing"
          onConfirm={goBack}
          onClose={() => setLeaving(false)}
        />
      )}
    </Screen>
  );
}
