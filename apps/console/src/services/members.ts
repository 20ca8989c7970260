import { useQuery } from '@tanstack/react-query';
import { api, unwrap } from './api';

export function useMembers() {
  return useQuery({ queryKey: ['members'], queryFn: () => unwrap(api.GET('/staff/members')) });
}
