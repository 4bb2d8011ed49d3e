import { makeStyles, radius, space } from '@/theme';
import { IconButton } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

export function SheetHeader({ title, action, onClose }) {
  return (
    <Row style={useSheetStyles().header}>
      <Text variant="heading" level={2} grow>
        {title}
      </Text>
      {action}
      <IconButton icon="close" label="Close" onPress={onClose} />
    </Row>
  );
}

export const useSheetStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  surface: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
  },
  handle: { backgroundColor: colors.control },
  header: { paddingLeft: space.xl, paddingRight: space.lg, paddingVertical: space.md },
  body: { gap: space.lg, paddingHorizontal: space.xl, paddingBottom: space.xl },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
