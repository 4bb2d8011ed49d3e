import { INDUSTRY_LABELS } from '#common/industries.js';
import { LANGUAGE_LABELS } from '#common/languages.js';
import { Card, ChipGroup, optionsFrom, Picker } from '@/components/ui';
import { PhotoRow } from './PhotoRow';
import { WordedField } from './WordedField';

export function ProfileCard({ earner, form }) {
  return (
    <Card title="Your profile" gap="lg">
      <PhotoRow earner={earner} />
      <WordedField
        label="Headline"
        placeholder="Tax adviser for freelancers"
        {...form.wordedField('headline')}
      />
      <WordedField
        multiline
        label="Bio"
        placeholder="What can people ask you, and why you?"
        {...form.wordedField('bio')}
      />
      <ChipGroup
        multiple
        label="Industries"
        options={optionsFrom(INDUSTRY_LABELS)}
        {...form.choice('industries')}
      />
      <WordedField
        label="Skills"
        placeholder="Tax returns, VAT, Bookkeeping"
        hint="Separate them with commas. Members search by these."
        {...form.wordedField('skills')}
      />
      <Picker
        multiple
        label="Languages you speak"
        options={optionsFrom(LANGUAGE_LABELS)}
        {...form.choice('languages')}
      />
    </Card>
  );
}
