import type { User } from '@qaris/contract';
import type { ReactNode } from 'react';
import { QueueFilters } from '@/features/queue';
import { signInAddress, SignOutButton } from '@/features/sign-in';
import { cn } from '@/shared/lib/cn';
import { Brand, LanguageButton, UserText } from '@/shared/ui';
import { MainShortcuts, ShortcutsButton } from './Shortcuts';

const RAIL_BUTTON =
  'px-2 font-normal max-sm:*:hidden lg:max-xl:flex-col lg:max-xl:gap-1 lg:max-xl:py-2 lg:max-xl:text-caption xl:justify-start xl:gap-2.5 xl:px-3';

/** A bar on a phone, a slim rail from `lg` and a full one from `xl`. */
export function Rail({ moderator }: { moderator: User }): ReactNode {
  return (
    <header className="shrink-0 overflow-y-auto bg-charcoal lg:w-22 xl:w-56">
      <div
        data-scheme="dark"
        className="flex min-h-full justify-between text-text max-lg:flex-wrap lg:flex-col"
      >
        <div className="flex p-3 lg:mb-3 lg:border-b lg:max-xl:justify-center xl:px-4">
          <Brand wordsClassName="lg:max-xl:sr-only" />
        </div>
        <div className="w-full max-lg:order-last lg:flex-1">
          <QueueFilters />
        </div>
        <div className="p-4 ps-5 text-caption text-text-faint max-xl:hidden">
          <MainShortcuts />
        </div>
        <div className="flex p-2 max-lg:items-center lg:flex-col lg:border-t">
          <div className="px-3 py-2 max-xl:hidden">
            <UserText isOneLine className="font-semibold">
              {moderator.displayName}
            </UserText>
            <UserText isOneLine className="text-caption text-text-faint">
              {signInAddress(moderator)}
            </UserText>
          </div>
          <ShortcutsButton className={cn(RAIL_BUTTON, 'max-lg:hidden')} />
          <LanguageButton className={RAIL_BUTTON} />
          <SignOutButton look="quiet" className={RAIL_BUTTON} />
        </div>
      </div>
    </header>
  );
}
