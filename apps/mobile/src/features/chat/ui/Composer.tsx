import { LONGEST_MESSAGE, type Conversation } from '@qaris/contract';
import { tidyText } from '@qaris/market';
import { useState, type ReactNode } from 'react';
import { suspensionText, useMember } from '@/entities/session';
import { useIsOnline } from '@/shared/api';
import { useT } from '@/shared/i18n';
import {
  ActionBar,
  Chip,
  ChipRow,
  Column,
  IconButton,
  Notice,
  PhotoSourceSheet,
  TextBox,
} from '@/shared/ui';
import { useTyped } from '../model/chat-state';
import type { Pending } from '../model/outbox';

export type Content = Pick<Pending, 'text' | 'localImageUri'>;

interface Props {
  conversation: Conversation;
  isNew: boolean;
  onSend: (content: Content) => void;
}

export function Composer({ conversation, isNew, onSend }: Props): ReactNode {
  const t = useT();
  const typed = useTyped((all) => all[conversation.id]) ?? '';
  const type = (next?: string): void => useTyped.setState({ [conversation.id]: next });
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);
  const obstacle = useObstacle(conversation);
  const text = tidyText(typed);
  const isTooLong = text.length > LONGEST_MESSAGE;
  const isService = conversation.listing?.dealKind === 'service';

  function notice(): ReactNode {
    if (obstacle) return <Notice tone="warning" text={obstacle} />;
    if (isTooLong)
      return <Notice tone="danger" text={t('fieldError.too_long', { max: LONGEST_MESSAGE })} />;
    const openers = conversation.listing
      ? [
          t('chat.stillAvailable'),
          t('chat.bestPrice'),
          t(isService ? 'chat.whenFree' : 'chat.whereToSee'),
        ]
      : [t('chat.anyDetails'), t('chat.whenFree')];
    return (
      isNew && (
        <ChipRow>
          {openers.map((opener) => (
            <Chip key={opener} label={opener} onPress={() => onSend({ text: opener })} />
          ))}
        </ChipRow>
      )
    );
  }

  return (
    <ActionBar notice={notice()}>
      <IconButton
        icon="camera-outline"
        ink="textSoft"
        label={t('photo.add')}
        isDisabled={Boolean(obstacle)}
        onPress={() => setIsPickingPhoto(true)}
      />
      <Column fills>
        <TextBox
          label={t('chat.inputLabel')}
          placeholder={t('chat.placeholder')}
          multiline
          isGrowing
          readOnly={Boolean(obstacle)}
          value={typed}
          onChangeText={type}
        />
      </Column>
      <IconButton
        icon="send"
        disc="action"
        label={t('chat.send')}
        isDisabled={Boolean(obstacle) || text === '' || isTooLong}
        onPress={() => {
          onSend({ text });
          type(undefined);
        }}
      />
      {isPickingPhoto && (
        <PhotoSourceSheet
          onPicked={(localImageUri) => onSend({ text: null, localImageUri })}
          onClose={() => setIsPickingPhoto(false)}
        />
      )}
    </ActionBar>
  );
}

/** Why nothing can be sent just now, if that is so. */
function useObstacle({ other, isBlocked, isBlockedByMe }: Conversation): string | null {
  const t = useT();
  const me = useMember();
  const isOnline = useIsOnline();
  if (isBlockedByMe) return t('chat.youBlocked');
  if (isBlocked || !other) return t('failure.blocked');
  if (me.status === 'suspended') return suspensionText(me);
  return isOnline ? null : t('chat.offline');
}
