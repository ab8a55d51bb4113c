import { History } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useT } from '@/shared/i18n';
import { SHORTCUTS, useShortcut } from '@/shared/lib/shortcuts';
import { Chip, KeyHint, Notice } from '@/shared/ui';
import { photosIn, type Version } from '../model/versions';
import { Conversation } from './Conversation';
import { PaneSection } from './parts';
import { PhotoViewer } from './PhotoViewer';
import { Posting } from './Posting';

interface Props {
  versions: Version[];
  ownerName: string | null;
}

export function Evidence({ versions, ownerName }: Props): ReactNode {
  const t = useT();
  const [shownNumber, setShownNumber] = useState<number>();
  const [enlarged, setEnlarged] = useState<number | null>(null);
  const shown = versions.find(({ number }) => number === shownNumber) ?? versions[0]!;
  const { snapshot } = shown;
  const photos = photosIn(snapshot);
  const isEditedSinceReport = versions[0]!.reportIds.length === 0;

  useShortcut('version', () =>
    setShownNumber(shown.number > 1 ? shown.number - 1 : versions.length),
  );
  useShortcut('photos', () => setEnlarged(0), photos.length > 0);

  return (
    <PaneSection title={t(shown.reportIds.length > 0 ? 'caseFile.snapshot' : 'caseFile.current')}>
      {versions.length > 1 && (
        <>
          <Notice tone="warning" icon={History}>
            {t(isEditedSinceReport ? 'caseFile.editedSinceReport' : 'caseFile.changed')}
          </Notice>
          <div className="flex flex-wrap items-center gap-2">
            {versions.map(({ number, reportIds }) => (
              <Chip
                key={number}
                isChosen={number === shown.number}
                onClick={() => setShownNumber(number)}
              >
                {t(reportIds.length > 0 ? 'caseFile.reportedVersion' : 'caseFile.currentVersion', {
                  number,
                })}
              </Chip>
            ))}
            <KeyHint keys={SHORTCUTS.version} className="text-text-faint" />
          </div>
        </>
      )}
      {snapshot.messages.length > 0 ? (
        <Conversation snapshot={snapshot} ownerName={ownerName} onEnlarge={setEnlarged} />
      ) : (
        <Posting snapshot={snapshot} onEnlarge={setEnlarged} />
      )}
      {enlarged !== null && enlarged < photos.length && (
        <PhotoViewer photos={photos} index={enlarged} onShow={setEnlarged} />
      )}
    </PaneSection>
  );
}
