import { Badge, Row, Section, Stack, Text } from '@/components/ui';

const LABELS = {
  device_model: 'Written on this device by its AI model. It can make mistakes.',
  picked:
    'Key points, amounts, dates and follow-ups, picked from the text on this device. Not written by AI, and best in English.',
};

/** Shows what `summarize` gives, and says how it was made. */
export function SummaryView({ summary }) {
  const { method, text, keyPoints = [], followUps = [], amounts = [], dates = [] } = summary;
  const isEmpty = !text && [keyPoints, followUps, amounts, dates].flat().length === 0;
  return (
    <Stack gap="lg">
      {Boolean(text) && <Text selectable>{text}</Text>}
      {isEmpty && <Text tone="secondary">Nothing stood out in so few words.</Text>}
      <Quotes title="Key points" quotes={keyPoints} />
      <Quotes title="Follow-ups" quotes={followUps} />
      <Values title="Amounts" values={amounts} />
      <Values title="Dates" values={dates} />
      <Text variant="small" tone="muted">
        {LABELS[method]}
        {summary.isPartial && ' It leaves out some earlier parts.'}
      </Text>
    </Stack>
  );
}

function Quotes({ title, quotes }) {
  if (quotes.length === 0) return null;
  return (
    <Section title={title} gap="sm">
      {quotes.map(({ speaker, text }, index) => (
        <Text key={index} selectable>
          <Text variant="strong">{speaker}:</Text> {text}
        </Text>
      ))}
    </Section>
  );
}

function Values({ title, values }) {
  if (values.length === 0) return null;
  return (
    <Section title={title} gap="sm">
      <Row wrap>
        {values.map((value) => (
          <Badge key={value} title={value} />
        ))}
      </Row>
    </Section>
  );
}
