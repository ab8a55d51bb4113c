import type { ReactNode } from 'react';
import { ListingEditor } from '@/features/post-listing';

export function PostPage(): ReactNode {
  return <ListingEditor />;
}
