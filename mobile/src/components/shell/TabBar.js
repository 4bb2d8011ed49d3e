import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, Touchable } from '@/components/ui';
import { useTabBadges } from '@/stores/tabBadges';
import { makeStyles, radius, space, useIsDesktop } from '@/theme';
import { CountBubble } from './CountBubble';
import { Logo } from './Logo';

const TABS = [
  { name: 'index', title: 'Discover', icons: ['compass-outline', 'compass'] },
  { name: 'chats', title: 'Chats', icons: ['chatbubbles-outline', 'chatbubbles'] },
  { name: 'rooms', title: 'Rooms', icons: ['people-outline', 'people'] },
  { name: 'jobs', title: 'Jobs', icons: ['briefcase-outline', 'briefcase'] },
  { name: 'account', title: 'Account', icons: ['person-circle-outline', 'person-circle'] },
];

/** The tabs whose route exists: along the bottom of a phone, down the side of a desktop. */
export function TabBar({ state, navigation }) {
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const { bottom } = useSafeAreaInsets();
  const badges = useTabBadges();

  function open(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View role="navigation" aria-label="Main" style={isDesktop ? styles.rail : styles.bar}>
      {isDesktop && <Logo style={styles.logo} />}
      <View role="tablist" style={[!isDesktop && styles.across, { paddingBottom: bottom }]}>
        {TABS.map(({ name, title, icons }) => {
          const route = state.routes.find((candidate) => candidate.name.split('/')[0] === name);
          if (!route) return null;
          const active = route === state.routes[state.index];
          return (
            <Touchable
              key={name}
              role="tab"
              label={badges[name] ? `${title}, ${badges[name]} new` : title}
              aria-selected={active}
              onPress={() => open(route)}
              style={isDesktop ? [styles.railTab, active && styles.railActive] : styles.tab}
            >
              <View>
                <Icon name={icons[+active]} size={24} color={active ? 'accent' : 'mutedText'} />
                <CountBubble count={badges[name]} style={styles.badge} />
              </View>
              <Text
                variant={isDesktop ? 'strong' : 'caption'}
                tone={active ? 'accent' : 'secondary'}
                maxFontSizeMultiplier={1.3}
                style={styles.title}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  across: { flexDirection: 'row' },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 2 },
  rail: {
    width: 216,
    padding: space.md,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  logo: { padding: space.sm, marginBottom: space.lg },
  railTab: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  railActive: { backgroundColor: colors.accentTint },
  title: { fontWeight: '600' },
  badge: { top: -4, right: -10 },
}));
