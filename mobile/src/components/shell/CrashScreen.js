import { Component } from 'react';
import { Platform, View } from 'react-native';
import { Button, EmptyState, goBack } from '@/components/ui';
import { OFFLINE_MESSAGE } from '@/services/api';
import { useIsOnline } from '@/services/network';
import { makeStyles } from '@/theme';
import { ScreenSlot } from './ScreenSlot';

/** Shown in place of a screen that threw, or whose code a browser could not fetch. */
export function CrashScreen({ retry }) {
  const isOnline = useIsOnline();
  // React keeps a failed fetch of a screen's code until the page is loaded again.
  const onPress = Platform.OS === 'web' ? () => window.location.reload() : retry;
  return (
    <View role="main" style={useStyles().screen}>
      <EmptyState
        icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
        title={isOnline ? 'This screen did not open' : OFFLINE_MESSAGE}
        message={
          isOnline
            ? 'Your money and records are safe on the server.'
            : 'This screen needs a connection.'
        }
        action={{ title: 'Try again', disabled: !isOnline && Platform.OS === 'web', onPress }}
      >
        <Button variant="quiet" title="Go back" onPress={goBack} />
      </EmptyState>
    </View>
  );
}

class ScreenBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  render() {
    if (!this.state.crashed) return this.props.children;
    return <CrashScreen retry={() => this.setState({ crashed: false })} />;
  }
}

/** A navigator's `screenLayout`: one screen's crash leaves the others, and a running call, alone. */
export const guardScreen = ({ children }) => (
  <ScreenSlot>
    <ScreenBoundary>{children}</ScreenBoundary>
  </ScreenSlot>
);

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
