export const LISTING_STATUSES = ['active', 'closed', 'hidden', 'deleted'] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

interface StatusChange {
  from: ListingStatus[];
  to: ListingStatus | 'earlier';
}

export const STATUS_CHANGES = {
  close: { from: ['active'], to: 'closed' },
  relist: { from: ['closed'], to: 'active' },
  delete: { from: ['active', 'closed', 'hidden'], to: 'deleted' },
  hide: { from: ['active', 'closed'], to: 'hidden' },
  unhide: { from: ['hidden'], to: 'earlier' },
} satisfies Record<string, StatusChange>;

export type ListingAction = keyof typeof STATUS_CHANGES;

export function canChangeStatus(action: ListingAction, status: ListingStatus): boolean {
  const change: StatusChange = STATUS_CHANGES[action];
  return change.from.includes(status);
}
