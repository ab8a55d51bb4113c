import type { CaseFile, Photo, Snapshot } from '@qaris/contract';

/** One state of the target, and the reports that saw it so. */
export interface Version {
  /** Counted from the oldest, so that a new report renumbers nothing. */
  number: number;
  snapshot: Snapshot;
  /** Empty for an edit made after the last report. */
  reportIds: string[];
}

function isSameContent(first: Snapshot, second: Snapshot): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Newest first, as the reports are. */
export function listVersions({ reports, currentSnapshot }: CaseFile): Version[] {
  const versions: Version[] = [];
  for (const { id, snapshot } of reports.toReversed()) {
    const [latest] = versions;
    if (latest && isSameContent(latest.snapshot, snapshot)) latest.reportIds.push(id);
    else versions.unshift({ number: versions.length + 1, snapshot, reportIds: [id] });
  }
  const [lastReported] = versions;
  if (currentSnapshot && !(lastReported && isSameContent(lastReported.snapshot, currentSnapshot)))
    versions.unshift({ number: versions.length + 1, snapshot: currentSnapshot, reportIds: [] });
  return versions;
}

export function photosIn({ photos, messages }: Snapshot): Photo[] {
  return [...photos, ...messages.flatMap(({ photo }) => photo ?? [])];
}
