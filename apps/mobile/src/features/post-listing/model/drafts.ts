import type { Listing, TypedDetails, User } from '@qaris/contract';
import { typedAmount, type Instant } from '@qaris/market';
import type { Device } from '@/shared/device';
import { newId } from '@/shared/lib/new-id';
import { savedStore } from '@/shared/lib/saved-store';

export const STEPS = ['category', 'photos', 'details', 'description'] as const;
export type Step = (typeof STEPS)[number];

export interface DraftPhoto {
  id: string;
  /** The phone keeps its own copy. A photo that is already on the listing has none. */
  hasCopy: boolean;
  url?: string;
  uploadedAt?: number;
}

export interface Draft {
  id: string;
  step: Step;
  values: Partial<TypedDetails>;
  photos: DraftPhoto[];
  /** For an edit: when the listing had last changed. */
  basedOn?: Instant;
}

/** Each account has one draft of a new listing, and one for each listing that it is editing. */
const useDrafts = savedStore<Record<string, Draft | undefined>>('drafts', {});

function blankDraft(city: string | null): Draft {
  return { id: newId(), step: 'category', values: { city: city ?? '' }, photos: [] };
}

export function contentOf(listing: Listing): Pick<Draft, 'step' | 'values' | 'photos'> {
  const {
    categoryId,
    dealKind,
    type,
    title,
    description,
    priceSar,
    ratePeriod,
    city,
    specs,
    cargoType,
    route,
  } = listing;
  return {
    step: 'details',
    values: {
      categoryId,
      dealKind,
      type,
      title,
      description,
      priceSar: typedAmount(priceSar),
      ratePeriod,
      city,
      specs,
      cargoType,
      route,
    },
    photos: listing.photos.map((url) => ({ id: url, hasCopy: false, url })),
  };
}

function draftOf(listing: Listing): Draft {
  return { ...contentOf(listing), id: newId(), basedOn: listing.updatedAt };
}

const discardedIds = new Set<string>();

/** One draft, which is saved from its first change on. */
export class DraftHandle {
  constructor(
    private readonly key: string,
    readonly initial: Draft,
    readonly device: Device,
  ) {}

  isSaved(): boolean {
    return useDrafts.getState()[this.key]?.id === this.initial.id;
  }

  read(): Draft {
    return this.isSaved() ? useDrafts.getState()[this.key]! : this.initial;
  }

  change(changes: Partial<Draft>): void {
    // An upload that ends late must not bring back a draft that was thrown away.
    if (!discardedIds.has(this.initial.id))
      useDrafts.setState({ [this.key]: { ...this.read(), ...changes } });
  }

  discard(): void {
    discardedIds.add(this.initial.id);
    for (const { id, hasCopy } of this.read().photos)
      if (hasCopy) void this.device.draftPhotos.discard(id);
    useDrafts.setState({ [this.key]: undefined });
  }
}

export function openDraft(device: Device, me: User, listing?: Listing): DraftHandle {
  const key = `${me.id}/${listing?.id ?? 'new'}`;
  const saved = useDrafts.getState()[key];
  if (saved) {
    const handle = new DraftHandle(key, saved, device);
    if (saved.basedOn === listing?.updatedAt) return handle;
    // The listing has changed since, and saving this draft would undo that.
    handle.discard();
  }
  return new DraftHandle(key, listing ? draftOf(listing) : blankDraft(me.city), device);
}

export function discardDraftsOf(device: Device, userId: string): void {
  for (const [key, draft] of Object.entries(useDrafts.getState())) {
    if (draft && key.startsWith(userId)) new DraftHandle(key, draft, device).discard();
  }
}

export function useDraft(handle: DraftHandle): Draft {
  return useDrafts(() => handle.read());
}
