import { StyleSheet } from 'react-native';
import { Card, ListRow, Text } from '@/components/ui';
import { space } from '@/theme';

/** A ListRow on a card of its own, which ends with an amount. */
export function MoneyRow({ amount, amountTone, ...row }) {
  const trailing = (
    <Text variant="strong" tone={amountTone}>
      {amount}
    </Text>
  );
  return (
    <Card style={styles.card}>
      <ListRow trailing={trailing} {...row} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs, paddingHorizontal: space.md },
});
