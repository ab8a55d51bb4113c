import { radius, space } from '@qaris/tokens';
import { Image } from 'expo-image';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatMoment, useT } from '@/shared/i18n';
import { styleHook } from '@/shared/theme';
import { Button, Icon, PhotoViewer, Row, Text, Touchable } from '@/shared/ui';
import { useOutbox } from '../model/chat-state';
import type { Line } from '../model/use-thread';

const MARKS = {
  sending: { name: 'time-outline', ink: 'textFaint' },
  sent: { name: 'checkmark', ink: 'textFaint' },
  read: { name: 'checkmark-done', ink: 'cold' },
  failed: { name: 'alert-circle', ink: 'danger' },
} as const;

interface Props {
  line: Line;
  isMine: boolean;
  isRead: boolean;
  onOptions: (line: Line) => void;
}

export const Bubble = memo(function Bubble({ line, isMine, isRead, onOptions }: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const outbox = useOutbox();
  const [isViewing, setIsViewing] = useState(false);
  const isStored = 'seq' in line;
  const failure = isStored ? undefined : line.failure;
  const [thumbnail, image] = isStored
    ? [line.thumbnailUrl, line.imageUrl]
    : [line.localImageUri, line.localImageUri];
  const mark = isStored ? (isRead ? 'read' : 'sent') : failure ? 'failed' : 'sending';

  return (
    <View style={[styles.line, isMine && styles.myLine]}>
      <Touchable
        onPress={() => (image ? setIsViewing(true) : onOptions(line))}
        onLongPress={() => onOptions(line)}
        style={[styles.bubble, isMine ? styles.mine : styles.theirs]}
      >
        {thumbnail && (
          <Image source={thumbnail} accessibilityLabel={t('chat.photo')} style={styles.photo} />
        )}
        {line.text && <Text isQuoted>{line.text}</Text>}
        {isStored && line.isHidden && (
          <Text size="small" ink="textFaint">
            {t('chat.hiddenMessage')}
          </Text>
        )}
        <Row gap="xs" style={styles.footer}>
          <Text size="caption" ink="textFaint">
            {formatMoment(line.createdAt, 'h:mm a')}
          </Text>
          {isMine && (
            <View role="img" aria-label={t(`chat.${mark}`)}>
              <Icon {...MARKS[mark]} size={15} />
            </View>
          )}
        </Row>
      </Touchable>
      {failure && (
        <>
          <Text role="alert" size="caption" ink="danger">
            {t(`failure.${failure}`)}
          </Text>
          <Row>
            <Button
              look="link"
              label={t('common.delete')}
              onPress={() => outbox.remove(line.clientId)}
            />
            <Button
              look="link"
              icon="refresh"
              label={t('common.retry')}
              onPress={() => outbox.resume(line.clientId)}
            />
          </Row>
        </>
      )}
      {isViewing && image && <PhotoViewer urls={[image]} onClose={() => setIsViewing(false)} />}
    </View>
  );
});

const useStyles = styleHook((colors) => ({
  line: { alignItems: 'flex-start', paddingVertical: 3 },
  myLine: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  mine: {
    backgroundColor: colors.cold.tint,
    borderColor: colors.cold.edge,
    borderBottomEndRadius: space.xs,
  },
  theirs: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderBottomStartRadius: space.xs,
  },
  photo: {
    width: 200,
    height: 200,
    marginVertical: space.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.sunken,
  },
  footer: { alignSelf: 'flex-end' },
}));
