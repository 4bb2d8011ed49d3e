import { useMutation } from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';
import { useEffect, useEffectEvent, useRef } from 'react';
import { api } from '@/services/api';
import { useWallet } from '@/stores/wallet';
import { usePagedQuery } from './usePagedQuery';
import { saveResource, useResource } from './useResource';

export const AUTO_RECHARGE_PATH = '/wallet/auto-recharge';
const TEST_CARD_PATH = '/wallet/test-card';

function useRefetchOnWalletChange(query) {
  const revision = useWallet()?.revision;
  const loadedFor = useRef(revision);
  const refetch = useEffectEvent(query.refetch);
  useEffect(() => {
    if (loadedFor.current !== revision) refetch();
    loadedFor.current = revision;
  }, [revision]);
  return query;
}

/** The rows of one of the member's two accounts: wallet or earnings. */
export const useTransactions = (account) =>
  useRefetchOnWalletChange(usePagedQuery({ path: '/wallet/transactions', params: { account } }));

export const useAutoRecharge = () => useRefetchOnWalletChange(useResource(AUTO_RECHARGE_PATH));

export function useTestCard() {
  const { data } = useResource(TEST_CARD_PATH);
  const change = useMutation({
    mutationFn: (behaviour) => saveResource(TEST_CARD_PATH, { behaviour }),
  });
  return { behaviour: data?.behaviour, change };
}

/** Opens the payment service's own page, so that card details never pass through the app. */
export function usePaymentMethodPage() {
  return useMutation({
    mutationFn: async () => openBrowserAsync((await api.post('/wallet/payment-method')).url),
  });
}
