import type { CategoryId, ListingType, RatePeriod, Specs } from '@qaris/market';
import type { SampleAccountKey } from '../accounts';
import type { Picture, VehiclePicture } from '../pictures';

export interface SampleListing {
  owner: SampleAccountKey;
  minutesAgo: number;
  /** The first is the cover. */
  pictures: Picture[];
  categoryId: CategoryId;
  dealKind?: 'sale' | 'rent';
  type?: ListingType;
  title: string;
  description: string;
  city: string;
  /** Left out when the listing is open to offers. */
  priceSar?: number;
  ratePeriod?: RatePeriod;
  specs?: Specs;
  cargoType?: string;
  route?: string;
}

export type CategorySample = Omit<SampleListing, 'categoryId'>;

/** In minutes. */
export const HOUR = 60;
export const DAY = 24 * HOUR;

/** Pictures of one vehicle. A number among the views is its controller, showing that temperature. */
export function album(
  vehicle: Omit<VehiclePicture, 'subject' | 'view'>,
  views: (VehiclePicture['view'] | number)[],
): Picture[] {
  return views.map((view) =>
    typeof view === 'number'
      ? { subject: 'controller', colour: vehicle.stripe, scene: 'studio', celsius: view }
      : { subject: 'vehicle', ...vehicle, view },
  );
}
