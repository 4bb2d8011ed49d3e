import { View } from 'react-native';
import { EmptyState } from '@/components/ui';
import { makeStyles } from '@/theme';

/** Shown in place of a screen that threw, or whose code could not be fetched. */
export function CrashScreen({ retry }) {
  return (
    <View role="main" style={useStyles().screen}>
      <EmptyState
        icon="alert-circle-outline"
        title="This screen did not open"
        message="Check your connection and try again. Billing is settled on the server, so nothing is lost."
        action={{ title: 'Try again', onPress: retry }}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
