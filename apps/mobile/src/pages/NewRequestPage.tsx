import { REQUEST_TYPES } from '@qaris/market';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequestEditor } from '@/features/post-request';

export function NewRequestPage(): ReactNode {
  const { type } = useLocalSearchParams();
  return (
    <RequestEditor initialType={REQUEST_TYPES.find((known) => known === type) ?? 'transport'} />
  );
}
