import type { Snapshot } from '@qaris/contract';
import { Flag } from 'lucide-react';
import type { ReactNode } from 'react';
import { personName, useT } from '@/shared/i18n';
import { cn } from '@/shared/lib/cn';
import { keepInView } from '@/shared/lib/keep-in-view';
import { UserText } from '@/shared/ui';
import { photosIn } from '../model/versions';
import { Byline } from './parts';
import { Thumbnail } from './Thumbnail';

interface Props {
  snapshot: Snapshot;
  ownerName: string | null;
  onEnlarge: (index: number) => void;
}

export function Conversation({ snapshot, ownerName, onEnlarge }: Props): ReactNode {
  const t = useT();
  const photos = photosIn(snapshot);
  return (
    <ol className="flex flex-col gap-2 rounded-control bg-page p-3">
      {snapshot.messages.map(({ text, photo, isByOwner, isReported, createdAt }, position) => (
        <li
          key={position}
          ref={isReported ? keepInView : undefined}
          className={cn(
            'max-w-[88%] scroll-my-16 space-y-1 rounded-control border px-3 py-2',
            isByOwner ? 'self-start bg-card' : 'self-end bg-neutral-tint',
            isReported && 'border-danger-edge bg-danger-tint',
          )}
        >
          {isReported && (
            <p className="flex items-center gap-1 text-caption font-semibold text-danger-ink">
              <Flag className="size-3.5" />
              {t('caseFile.reportedMessage')}
            </p>
          )}
          {photo && <Thumbnail photo={photo} index={photos.indexOf(photo)} onEnlarge={onEnlarge} />}
          {text && <UserText>{text}</UserText>}
          {!photo && !text && <p className="text-text-soft">{t('caseFile.deletedPhoto')}</p>}
          <Byline
            name={isByOwner ? personName(ownerName) : t('caseFile.otherSide')}
            at={createdAt}
          />
        </li>
      ))}
    </ol>
  );
}
