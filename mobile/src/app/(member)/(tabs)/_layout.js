import { Tabs } from 'expo-router/js-tabs';
import { guardScreen } from '@/components/shell/CrashScreen';
import { TabBar } from '@/components/shell/TabBar';
import { useIsDesktop } from '@/theme';

export default function TabsLayout() {
  const tabBarPosition = useIsDesktop() ? 'left' : 'bottom';
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={guardScreen}
      screenOptions={{ headerShown: false, tabBarPosition }}
    />
  );
}
