import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { Billing } from '@/services/Billing';
import { queryClient } from '@/services/queryClient';

const PLAN_PATH = '/me/plan';

async function loadPlans() {
  const [current, plans] = await Promise.all([api.get(PLAN_PATH), Billing.getPlans()]);
  return { current, plans };
}

async function tellServer(purchase) {
  const plan = await api.put(PLAN_PATH, purchase);
  // Rooms shows the limit too.
  await queryClient.invalidateQueries();
  return plan;
}

export const usePlans = () => useQuery({ queryKey: ['plans'], queryFn: loadPlans });

export const useChoosePlan = (options) =>
  useMutation({ mutationFn: async (tier) => tellServer(await Billing.purchase(tier)), ...options });

/** Resolves with the restored plan, or null when the store has no purchase. */
export const useRestorePlan = (options) =>
  useMutation({
    async mutationFn() {
      const purchase = await Billing.restore();
      return purchase && tellServer(purchase);
    },
    ...options,
  });
