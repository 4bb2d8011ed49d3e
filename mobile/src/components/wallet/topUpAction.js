import { router } from 'expo-router';

/** A Notice's action: opens the wallet at its top-up sheet, and comes back once that is paid. */
export const TOP_UP = { title: 'Top up', onPress: () => router.push('/wallet?topUp=1') };
