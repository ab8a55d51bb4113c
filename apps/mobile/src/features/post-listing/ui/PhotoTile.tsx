import { radius, space } from '@qaris/tokens';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '@/shared/i18n';
import { styleHook } from '@/shared/theme';
import { Icon, Text } from '@/shared/ui';
import type { DraftPhoto } from '../model/drafts';
import { useTransfers } from '../model/uploads';
import { usePhotoUri } from '../model/use-photo-uri';

interface Props {
  photo: DraftPhoto;
  isCover: boolean;
}

export function PhotoTile({ photo, isCover }: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const transfer = useTransfers((transfers) => transfers[photo.id]);
  return (
    <View style={styles.tile}>
      <Image source={usePhotoUri(photo)} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      {transfer === 'failed' && (
        <View style={styles.veil}>
          <Icon name="refresh-circle" size={32} ink="onAction" />
          <Text size="caption" weight="semibold" ink="onAction" isCentered>
            {t('post.uploadFailed')}
          </Text>
        </View>
      )}
      {typeof transfer === 'number' && (
        <View
          role="progressbar"
          aria-label={t('post.uploading')}
          aria-valuenow={Math.round(transfer * 100)}
          style={styles.veil}
        >
          <View style={styles.track}>
            <View style={[styles.progress, { width: `${transfer * 100}%` }]} />
          </View>
        </View>
      )}
      {isCover && (
        <View style={styles.cover}>
          <Text size="caption" weight="semibold" ink="onAction">
            {t('post.cover')}
          </Text>
        </View>
      )}
      <View style={styles.more}>
        <Icon name="ellipsis-horizontal" size={16} ink="onAction" />
      </View>
    </View>
  );
}

const useStyles = styleHook((colors) => ({
  tile: {
    flex: 1,
    pointerEvents: 'none',
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: colors.hairline,
  },
  veil: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  track: {
    width: '70%',
    height: 6,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
  progress: { flex: 1, backgroundColor: colors.onAction },
  cover: {
    position: 'absolute',
    bottom: space.xs,
    start: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.action,
  },
  more: {
    position: 'absolute',
    top: space.xs,
    end: space.xs,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
}));
