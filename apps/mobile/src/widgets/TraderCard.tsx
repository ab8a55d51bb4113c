import type { Person } from '@qaris/contract';
import type { ReactNode } from 'react';
import { CallButton, PersonCard, usePerson } from '@/entities/person';
import { RateButton } from '@/features/rate';

/** Someone's card, with the ways to call and rate them where those are open. */
export function TraderCard({ person }: { person: Person }): ReactNode {
  const trader = usePerson(person.id).data;
  return (
    <>
      <PersonCard person={trader ?? person}>
        {trader && <CallButton trader={trader} isSmall />}
      </PersonCard>
      {trader && <RateButton trader={trader} />}
    </>
  );
}
