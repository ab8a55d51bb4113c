import { CATEGORY_IDS, type CategoryId } from '@qaris/market';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useUserId } from '@/entities/session';
import { api, KEPT_OFFLINE } from '@/shared/api';
import { savedStore } from '@/shared/lib/saved-store';

const useViews = savedStore<Partial<Record<CategoryId, number>>>('views', {}, { isPrivate: true });

export function useCountView(categoryId: CategoryId | null): void {
  useEffect(() => {
    if (categoryId) useViews.setState((views) => ({ [categoryId]: (views[categoryId] ?? 0) + 1 }));
  }, [categoryId]);
}

/** Where followed sellers list most or, failing that, what this phone has viewed most. */
export function useInterest(): CategoryId | undefined {
  const views = useViews();
  const followed = useQuery({
    queryKey: ['marks', 'interest'],
    queryFn: () => api.getInterest(),
    enabled: Boolean(useUserId()),
    ...KEPT_OFFLINE,
  });
  const [mostViewed] = CATEGORY_IDS.filter((id) => views[id]).sort((a, b) => views[b]! - views[a]!);
  return followed.data?.categoryId ?? mostViewed;
}
