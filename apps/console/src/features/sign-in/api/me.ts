import type { User } from '@qaris/contract';
import { localMobile } from '@qaris/market';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/shared/api';

export function useMe(): UseQueryResult<User> {
  return useQuery({ queryKey: ['me'], queryFn: () => api.getMe() });
}

export function signInAddress({ phone, email }: User): string {
  return phone ? localMobile(phone) : email!;
}
