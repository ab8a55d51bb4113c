import type { ReactNode } from 'react';
import { useUserId } from '@/entities/session';
import { useT } from '@/shared/i18n';
import { Button, IconButton } from '@/shared/ui';
import { useMark } from '../api/marks';

export function SaveButton({ listingId }: { listingId: string }): ReactNode {
  const t = useT();
  const [isSaved, toggle] = useMark('favorites', listingId);
  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      ink={isSaved ? 'brand' : 'textFaint'}
      label={t(isSaved ? 'saved.unsave' : 'saved.save')}
      onPress={toggle}
    />
  );
}

export function FollowButton({ sellerId }: { sellerId: string }): ReactNode {
  const t = useT();
  const [isFollowed, toggle] = useMark('follows', sellerId);
  if (useUserId() === sellerId) return null;
  return (
    <Button
      isSmall
      look={isFollowed ? 'outlined' : 'strong'}
      icon={isFollowed ? 'checkmark' : 'add'}
      label={t(isFollowed ? 'saved.following' : 'saved.follow')}
      onPress={toggle}
    />
  );
}
