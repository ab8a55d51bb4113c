import type { User } from '@qaris/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useUpdateMe } from '@/entities/session';
import { useDevice } from '@/shared/device';
import { useT } from '@/shared/i18n';
import { uploadPhoto } from '@/shared/lib/photos';
import { Avatar, Button, Column, PhotoSourceSheet } from '@/shared/ui';

export function AvatarPicker({ me }: { me: User }): ReactNode {
  const t = useT();
  const device = useDevice();
  const [isChoosing, setIsChoosing] = useState(false);
  const update = useUpdateMe();
  const upload = useMutation({
    mutationFn: (uri: string) => uploadPhoto(device, uri),
    onSuccess: ({ url }) => update.mutate({ avatarUrl: url }),
  });
  return (
    <Column align="center">
      <Avatar person={me} size={96} />
      <Button
        look="link"
        icon="camera-outline"
        label={t(me.avatarUrl ? 'account.changeAvatar' : 'photo.add')}
        isBusy={upload.isPending || update.isPending}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <PhotoSourceSheet
          onPicked={upload.mutate}
          onRemove={me.avatarUrl ? () => update.mutate({ avatarUrl: null }) : undefined}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Column>
  );
}
