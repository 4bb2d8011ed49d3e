import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { api } from '@/services/api';
import { onSignOut } from '@/services/session';

export const useWalletStore = create(
  persist(() => ({ wallet: null }), {
    name: 'wallet',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Balance and free minutes, kept current by events. Null until first loaded. */
export const useWallet = () => useWalletStore((state) => state.wallet);

/** Takes a copy from a reply or an event, unless a later one has already come. */
export function setWallet(wallet) {
  const held = useWalletStore.getState().wallet;
  if (!held || wallet.revision >= held.revision) useWalletStore.setState({ wallet });
}

export const reloadWallet = async () => setWallet(await api.get('/wallet'));

/** The query that fills the store. Its own data is only a sign that it has succeeded. */
export const WALLET_SYNC = {
  queryKey: ['walletSync'],
  queryFn: () => reloadWallet().then(() => null),
};

onSignOut(() => useWalletStore.setState({ wallet: null }));
