import { SECOND } from '@qaris/market';
import { useEffect, useState, type ReactNode } from 'react';
import { useT } from '@/shared/i18n';
import { Button } from '@/shared/ui';

interface Props {
  allowedAt: number;
  isBusy: boolean;
  onClick: () => void;
}

export function ResendButton({ allowedAt, ...props }: Props): ReactNode {
  const t = useT();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const ticker = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(ticker);
  }, []);
  const seconds = Math.ceil((allowedAt - now) / SECOND);
  return (
    <Button look="quiet" disabled={seconds > 0} {...props}>
      {seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
    </Button>
  );
}
