import { router, usePathname } from 'expo-router';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon, Text, Touchable } from '@/components/ui';
import { TOUCH_TARGET, makeStyles, space } from '@/theme';

/** A bar under every screen but `path`, since a session keeps running, and costing, out of sight. */
export function ReturnBar({ path, icon, label, title }) {
  const styles = useStyles();
  if (usePathname() === path) return null;
  return (
    <SafeAreaView role="region" aria-label={label} edges={['bottom']} style={styles.bar}>
      <Touchable onPress={() => router.navigate(path)} style={styles.button}>
        <Icon name={icon} size={18} color="onPrimary" />
        <Text variant="strong" numberOfLines={1} style={styles.words}>
          {title}
        </Text>
      </Touchable>
    </SafeAreaView>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.success },
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  words: { flexShrink: 1, color: colors.onPrimary },
}));
