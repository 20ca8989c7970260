import { unwrap, type Schemas } from '@insurance/api-client';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from '../../services/api';

export const useProfile = () =>
  useQuery({
    queryKey: ['profile'],
    queryFn: () => unwrap(api.GET('/me')),
    meta: { persist: true },
  });

export function useChangeProfile() {
  const cache = useQueryClient();
  return useMutation({
    // Two quick taps must reach the API in the order that they were made.
    scope: { id: 'profile' },
    mutationFn: (body: Partial<Schemas['Profile']>) => unwrap(api.PATCH('/me', { body })),
    onSuccess: (profile) => cache.setQueryData(['profile'], profile),
  });
}

export const useDevices = () =>
  useQuery({ queryKey: ['devices'], queryFn: () => unwrap(api.GET('/me/devices')), staleTime: 0 });

export function useSignOutDevice() {
  const cache = useQueryClient();
  return useMutation({
    mutationFn: ({ id }: { id: string; name: string }) =>
      unwrap(api.DELETE('/me/devices/{id}', { params: { path: { id } } })),
    onSettled: () => cache.invalidateQueries({ queryKey: ['devices'] }),
  });
}
