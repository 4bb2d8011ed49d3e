import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui';
import { NO_FILTERS } from '@/services/discover/filters';
import { space } from '@/theme';
import { ChipStrip } from './ChipStrip';

/** The filters in force, each removable. */
export function ActiveFilters({ active, onChange }) {
  if (active.length === 0) return null;
  return (
    <ChipStrip label="Active filters" style={styles.strip}>
      {active.map(({ label, without }) => (
        <Chip
          key={label}
          active
          title={label}
          label={`Remove ${label}`}
          trailingIcon="close"
          onPress={() => onChange(without)}
        />
      ))}
      {active.length > 1 && <Chip title="Clear all" onPress={() => onChange(NO_FILTERS)} />}
    </ChipStrip>
  );
}

const styles = StyleSheet.create({ strip: { marginHorizontal: -space.lg } });
