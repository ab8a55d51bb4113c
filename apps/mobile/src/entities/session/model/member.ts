import type { User } from '@qaris/contract';
import { createContext, use } from 'react';
import { Failure, failureText } from '@/shared/api';

export const MemberContext = createContext<User | null>(null);

/** The account, on a screen that only members reach. */
export function useMember(): User {
  return use(MemberContext)!;
}

export function suspensionText({ suspensionReason }: User): string {
  return failureText(new Failure('suspended', { reason: suspensionReason ?? undefined }));
}
