import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { refreshListings } from '@/entities/listing';
import { api } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { Button, showToast } from '@/shared/ui';

export function RelistButton({ id, isMain }: { id: string; isMain?: boolean }): ReactNode {
  const t = useT();
  const { mutate, isPending } = useMutation({
    mutationFn: () => api.relistListing({ id }),
    onSuccess: () => showToast(t('post.published')),
    onSettled: refreshListings,
  });
  return (
    <Button
      flex={isMain ? 2.1 : undefined}
      look={isMain ? 'main' : 'link'}
      label={t('deal.relist')}
      isBusy={isPending}
      onPress={mutate}
    />
  );
}
