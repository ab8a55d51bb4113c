import type { listingRoutes, priceGuideRoutes } from '@qaris/contract';
import type { Handlers } from '../../core/http/handlers';
import type { Catalogue } from './catalogue';
import type { Listings } from './service';

export function listingHandlers(
  listings: Listings,
  catalogue: Catalogue,
): Handlers<Omit<typeof listingRoutes, 'deleteListing'> & typeof priceGuideRoutes> {
  return {
    listCategories: () => catalogue.categories(),
    searchListings: ({ viewer, query }) => catalogue.search(viewer?.id ?? null, query),
    getListing: ({ viewer, id }) => catalogue.get(viewer?.id ?? null, id),
    getPriceGuide: async ({ viewer, query }) => ({
      guide: await catalogue.priceGuide(viewer?.id ?? null, query),
    }),
    listOwnListings: ({ viewer, query }) => catalogue.own(viewer.id, query),
    publishListing: async ({ viewer, body }) =>
      catalogue.get(viewer.id, await listings.publish(viewer.id, body)),
    async relistListing({ viewer, id }) {
      await listings.relist(viewer.id, id);
      return catalogue.get(viewer.id, id);
    },
    async editListing({ viewer, id, body }) {
      await listings.edit(viewer.id, id, body);
      return catalogue.get(viewer.id, id);
    },
  };
}
