import type { CallOf, Routes, User } from '@qaris/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, KEPT_OFFLINE, queryClient, refresh } from '@/shared/api';
import { useUserId } from '../model/session';

export function useMe(): UseQueryResult<User> {
  const userId = useUserId();
  return useQuery({
    queryKey: ['me', userId],
    queryFn: () => api.getMe(),
    enabled: Boolean(userId),
    ...KEPT_OFFLINE,
  });
}

export function rememberMe(user: User): void {
  queryClient.setQueryData(['me', user.id], user);
}

export function useUpdateMe(): UseMutationResult<User, Error, CallOf<Routes['updateMe']>['body']> {
  return useMutation({
    mutationFn: (body) => api.updateMe({ body }),
    onSuccess(user) {
      rememberMe(user);
      refresh('listing');
    },
  });
}
