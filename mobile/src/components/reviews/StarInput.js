import { StyleSheet } from 'react-native';
import { Icon, Labelled, Row, Touchable } from '@/components/ui';

const MEANINGS = ['Poor', 'Fair', 'Good', 'Very good', 'Excellent'];

export function StarInput({ value, error, onChange }) {
  return (
    <Labelled align="center" hint={MEANINGS[value - 1] ?? 'Tap a star'} error={error}>
      <Row role="radiogroup" aria-label="Rating" gap="xs">
        {MEANINGS.map((meaning, index) => (
          <Touchable
            key={meaning}
            role="radio"
            label={index === 0 ? '1 star' : `${index + 1} stars`}
            aria-checked={value === index + 1}
            onPress={() => onChange(index + 1)}
            style={styles.star}
          >
            <Icon
              name={index < value ? 'star' : 'star-outline'}
              color={index < value ? 'primary' : 'control'}
              size={36}
            />
          </Touchable>
        ))}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({ star: { padding: 6, borderRadius: 12 } });
