import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useToast } from '@/services/toast';
import { makeStyles, radius, shadow, space, TOUCH_TARGET } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export { toast } from '@/services/toast';

const BELOW_HEADER = 68;
const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 10_000;

export function ToastHost() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const current = useToast((state) => state.current);

  useEffect(() => {
    if (!current) return;
    const timer = setTimeout(dismissToast, current.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [current]);

  function act() {
    dismissToast();
    current?.action.onPress();
  }

  return (
    <View role="status" style={[styles.host, { top: top + BELOW_HEADER }]}>
      {current && (
        <View style={[styles.toast, !current.action && styles.inert]}>
          <Text style={styles.message}>{current.message}</Text>
          {current.action && (
            <Touchable onPress={act} style={styles.action}>
              <Text variant="strong" style={styles.actionTitle}>
                {current.action.title}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.text,
    boxShadow: shadow.raised,
  },
  inert: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: space.md, color: colors.page },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  actionTitle: { color: colors.page, textDecorationLine: 'underline' },
}));
