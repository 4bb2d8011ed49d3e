import upperFirst from 'lodash/upperFirst';
import { MAX_RANGES_A_DAY, parseTimeOfDay } from '#common/scheduling.js';
import { Field, IconButton, Labelled, Row, SwitchRow, Text } from '@/components/ui';

const USUAL_HOURS = { from: '09:00', to: '17:00' };

/** One weekday's switch and its ranges of hours. */
export function DayHours({ day, value: ranges, error, onChange }) {
  const name = upperFirst(day);
  const timeField = (index, end) => ({
    grow: true,
    hideLabel: true,
    label: `${name} ${end}${index > 0 ? `, range ${index + 1}` : ''}`,
    placeholder: end === 'from' ? 'Start' : 'End',
    invalid: Boolean(error) && !parseTimeOfDay(ranges[index][end]),
    keyboardType: 'numbers-and-punctuation',
    autoCorrect: false,
    value: ranges[index][end],
    onChangeText: (text) =>
      onChange(ranges.map((range, at) => (at === index ? { ...range, [end]: text } : range))),
  });
  return (
    <Labelled error={error}>
      <SwitchRow
        label={name}
        value={ranges.length > 0}
        onChange={(on) => onChange(on ? [USUAL_HOURS] : [])}
      />
      {ranges.map((range, index) => (
        <Row key={index}>
          <Field {...timeField(index, 'from')} />
          <Text tone="secondary">to</Text>
          <Field {...timeField(index, 'to')} />
          {index === 0 ? (
            <IconButton
              icon="add"
              label={`Add hours on ${name}`}
              disabled={ranges.length >= MAX_RANGES_A_DAY}
              onPress={() => onChange([...ranges, { from: '', to: '' }])}
            />
          ) : (
            <IconButton
              icon="remove"
              label={`Remove ${name} range ${index + 1}`}
              onPress={() => onChange(ranges.filter((other, at) => at !== index))}
            />
          )}
        </Row>
      ))}
    </Labelled>
  );
}
