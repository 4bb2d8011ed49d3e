import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '@/components/shell/TabBar';
import { useIsDesktop } from '@/theme';

export default function TabsLayout() {
  const tabBarPosition = useIsDesktop() ? 'left' : 'bottom';
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
    />
  );
}
