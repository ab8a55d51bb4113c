import type { CaseFile, Photo, Snapshot } from '@qaris/contract';

/** One state of the target, and the reports that saw it so. */
export interface Version {
  /** Counted from the oldest, so that a new report renumbers nothing. */
  number: number;
  snapshot: Snapshot;
  reportIds: string[];
}

/** Newest first, as the reports are. */
export function versionsIn(reports: CaseFile['reports']): Version[] {
  const versions: Version[] = [];
  for (const { id, snapshot } of reports.toReversed()) {
    const [latest] = versions;
    if (latest && JSON.stringify(latest.snapshot) === JSON.stringify(snapshot))
      latest.reportIds.push(id);
    else versions.unshift({ number: versions.length + 1, snapshot, reportIds: [id] });
  }
  return versions;
}

export function photosIn({ photos, messages }: Snapshot): Photo[] {
  return [...photos, ...messages.flatMap(({ photo }) => photo ?? [])];
}
