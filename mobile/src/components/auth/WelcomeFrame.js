import { StyleSheet } from 'react-native';
import { Logo } from '@/components/shell/Logo';
import { Screen, Stack, Text } from '@/components/ui';
import { space, useIsDesktop } from '@/theme';

/** The frame of the screens that come before the app. */
export function WelcomeFrame({ title, heading = title, lead, children }) {
  return (
    <Screen title={title} header={null} offlineBanner={false}>
      <Stack gap="xxl" grow justify={useIsDesktop() ? 'center' : 'start'} style={styles.column}>
        <Logo />
        <Stack gap="sm">
          <Text variant="display" level={1}>
            {heading}
          </Text>
          <Text tone="secondary">{lead}</Text>
        </Stack>
        {children}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    flexBasis: 'auto',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxxl,
  },
});
