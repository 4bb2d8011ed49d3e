import { router } from 'expo-router';

/** A Notice's action, beside something that was sealed before this device had signed in. */
export const ENTER_RECOVERY_KEY = { title: 'Enter key', onPress: () => router.push('/encryption') };
