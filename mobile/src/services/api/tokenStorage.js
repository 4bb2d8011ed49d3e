import * as SecureStore from 'expo-secure-store';

const KEY = 'tokens';
// An incoming call has to be answerable while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  usesCookie: false,
  read: async () => JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? '{}'),
  write: (tokens) => SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
  exclusively: (work) => work(),
};
