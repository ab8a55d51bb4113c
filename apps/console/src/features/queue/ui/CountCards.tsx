import { Ban, CircleCheck, EyeOff, Flag } from 'lucide-react';
import type { ReactNode } from 'react';
import { useT } from '@/shared/i18n';
import { cn } from '@/shared/lib/cn';
import { Card, TONES } from '@/shared/ui';
import { useCaseCounts } from '../api/queries';

const CARDS = [
  { name: 'open', icon: Flag, tone: 'warning' },
  { name: 'autoHidden', icon: EyeOff, tone: 'danger' },
  { name: 'decidedToday', icon: CircleCheck, tone: 'success' },
  { name: 'suspendedUsers', icon: Ban, tone: 'neutral' },
] as const;

export function CountCards(): ReactNode {
  const t = useT();
  const { data: counts } = useCaseCounts();
  return (
    <dl className="grid grid-cols-2 gap-2 sm:grid-cols-4 xl:gap-3">
      {CARDS.map(({ name, icon: Icon, tone }) => (
        <Card key={name} className="relative px-3 py-2.5">
          <dt className="text-caption whitespace-nowrap text-text-soft">
            {t(`caseCount.${name}`)}
            <span className={cn('absolute end-3 bottom-3 rounded-tile p-1.5', TONES[tone])}>
              <Icon className="size-4" />
            </span>
          </dt>
          <dd className="text-title font-bold">{counts ? counts[name] : '–'}</dd>
        </Card>
      ))}
    </dl>
  );
}
