import type { User } from '@qaris/contract';
import { createContext, use } from 'react';

export const MemberContext = createContext<User | null>(null);

/** The account, on a screen that only members reach. */
export function useMember(): User {
  return use(MemberContext)!;
}
