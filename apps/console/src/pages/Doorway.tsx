import type { ReactNode } from 'react';
import { Brand, Card, LanguageButton, ToastHost } from '@/shared/ui';

/** The frame of the pages that stand before the queue. */
export function Doorway({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <main className="flex min-h-dvh flex-col items-center justify-center gap-4 p-4">
      <Card className="w-full max-w-md p-6 sm:p-10">
        <div className="mb-1 flex flex-col items-center gap-6">
          <Brand />
          <h1 className="text-center text-title font-bold">{title}</h1>
        </div>
        {children}
      </Card>
      <LanguageButton />
      <ToastHost />
    </main>
  );
}
