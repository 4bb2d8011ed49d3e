import { Field } from '@/components/ui';

export function SecondFactorField({ form, ...props }) {
  return (
    <Field
      label="Two-factor code"
      hint="Six digits from your authenticator app, or a recovery code."
      autoComplete="one-time-code"
      autoCapitalize="none"
      autoCorrect={false}
      onSubmitEditing={form.submit}
      {...form.field('secondFactor')}
      {...props}
    />
  );
}
