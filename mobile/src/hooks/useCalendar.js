import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { queryClient } from '@/services/queryClient';

/** Weekly hours, days off and connected calendars. */
export const useCalendar = (options) =>
  useQuery({ queryKey: ['calendar'], queryFn: () => api.get('/calendar'), ...options });

export const reloadCalendar = () => queryClient.invalidateQueries({ queryKey: ['calendar'] });

export const reloadBookings = () =>
  Promise.all(
    ['bookings', 'slots'].map((key) => queryClient.invalidateQueries({ queryKey: [key] })),
  );

/** A change to the connected calendars, after which they are read again. */
export const useCalendarChange = (mutationFn) =>
  useMutation({ mutationFn, onSettled: reloadCalendar });

/** Request options for a calendar that the server has to fetch and read before it answers. */
export const SLOW_READ = { timeout: 60_000 };
