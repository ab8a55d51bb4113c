import { create } from 'zustand';

const TOKEN_KEY = 'qaris.console.token';

interface Session {
  token: string | null;
  /** The server ended the last session, and not the moderator. */
  hasExpired: boolean;
}

export const useSession = create<Session>(() => ({
  token: sessionStorage.getItem(TOKEN_KEY),
  hasExpired: false,
}));

export function startSession(token: string): void {
  sessionStorage.setItem(TOKEN_KEY, token);
  useSession.setState({ token, hasExpired: false });
}

export function endSession({ hasExpired }: Pick<Session, 'hasExpired'>): void {
  sessionStorage.removeItem(TOKEN_KEY);
  useSession.setState({ token: null, hasExpired });
}
