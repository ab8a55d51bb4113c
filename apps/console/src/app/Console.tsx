import type { ReactNode } from 'react';
import { useMe } from '@/features/sign-in';
import { NoAccessPage } from '@/pages/NoAccessPage';
import { QueuePage } from '@/pages/queue/QueuePage';
import { SignInPage } from '@/pages/SignInPage';
import { useSession } from '@/shared/api';
import { LoadFailure, Spinner } from '@/shared/ui';

/** Every page stands at the same address, so a link to a case survives signing in. */
export function Console(): ReactNode {
  const { token } = useSession();
  return token ? <SignedIn /> : <SignInPage />;
}

function SignedIn(): ReactNode {
  const { data: me, error, refetch } = useMe();
  if (!me) {
    return (
      <main className="grid min-h-dvh place-items-center">
        {error ? <LoadFailure error={error} onRetry={refetch} /> : <Spinner />}
      </main>
    );
  }
  const mayModerate = me.role === 'moderator' && me.status === 'active';
  return mayModerate ? <QueuePage moderator={me} /> : <NoAccessPage user={me} />;
}
