import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { usePagedQuery } from './usePagedQuery';

const JOBS = 'jobs';

/** Reloads every job, list and work session on screen. One change can show in all of them. */
export const refreshJobs = () => queryClient.invalidateQueries({ queryKey: [JOBS] });

const useJobResource = (path) => useQuery({ queryKey: [JOBS, path], queryFn: () => api.get(path) });

export const useJob = (id) => useJobResource(`/jobs/${id}`);
export const useWorkSession = (id) => useJobResource(`/work-sessions/${id}`);
export const useCurrentWork = () => useJobResource('/work-sessions/current').data?.session ?? null;

export const useJobList = (path, params) =>
  usePagedQuery({
    path,
    params,
    queryKey: [JOBS, path, 'list', params],
    // Typing keeps the last results in view, but one list never stands in for another.
    placeholderData: (data, before) => (before?.queryKey[1] === path ? data : undefined),
  });

/** A step on a job or work session. `mutate(body?)` posts to `path`. */
export const useJobStep = (path, { onSuccess } = {}) =>
  useMutation({ mutationFn: (body) => api.post(path, body), onSuccess, onSettled: refreshJobs });
