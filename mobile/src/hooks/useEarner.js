import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from '@/services/api';

const EARNER_KEY = ['earner'];

export const useEarner = () =>
  useQuery({ queryKey: EARNER_KEY, queryFn: () => api.get('/me/earner') });

export const useEarnerRules = () =>
  useQuery({ queryKey: ['earner-rules'], queryFn: () => api.get('/earner-rules') });

/** Returns a function that lays a reply's fields over the loaded profile. */
export function useKeepEarner() {
  const queryClient = useQueryClient();
  return (reply) => queryClient.setQueryData(EARNER_KEY, (earner) => ({ ...earner, ...reply }));
}

/** A change that saves at once and answers with the profile, or a part of it. */
export function useEarnerChange(request) {
  return useMutation({ mutationFn: request, onSuccess: useKeepEarner() });
}

export const useIndustryRates = (industry) =>
  useQuery({
    queryKey: ['industry-rates', industry],
    queryFn: () => api.get(`/industries/${industry}/rates`),
    enabled: Boolean(industry),
  });
