import { radius, space } from '@qaris/tokens';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useDevice } from '../device';
import { leftToRight, useDirection, useT } from '../i18n';
import { styleHook } from '../theme';
import { PhotoViewer } from './PhotoViewer';
import { Text } from './Text';

interface Props {
  urls: string[];
  /** A thumbnail of the first photo, shown until the photo itself arrives. */
  coverPlaceholder: string;
}

/** A carousel whose photos open full screen. */
export function Gallery({ urls, coverPlaceholder }: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { Pager } = useDevice();
  const [page, setPage] = useState(0);
  const [isFullScreen, setIsFullScreen] = useState(false);
  return (
    <View style={styles.frame}>
      <Pager page={page} direction={useDirection()} onPageChange={setPage}>
        {urls.map((url, index) => (
          <Pressable
            key={url}
            role="button"
            aria-label={t('photo.numbered', { number: index + 1, total: urls.length })}
            onPress={() => setIsFullScreen(true)}
            style={StyleSheet.absoluteFill}
          >
            {/* Photos further on wait, so that a glance costs little data. */}
            {index <= page + 1 && (
              <Image
                source={url}
                accessibilityLabel=""
                placeholder={index === 0 ? coverPlaceholder : null}
                placeholderContentFit="cover"
                style={StyleSheet.absoluteFill}
              />
            )}
          </Pressable>
        ))}
      </Pager>
      {urls.length > 1 && (
        <View style={styles.counter}>
          <Text size="caption" weight="semibold" ink="onAction">
            {leftToRight(`${page + 1} / ${urls.length}`)}
          </Text>
        </View>
      )}
      {isFullScreen && (
        <PhotoViewer urls={urls} firstPage={page} onClose={() => setIsFullScreen(false)} />
      )}
    </View>
  );
}

const useStyles = styleHook((colors) => ({
  frame: { aspectRatio: 4 / 3, backgroundColor: colors.hairline },
  counter: {
    position: 'absolute',
    bottom: space.md,
    end: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
}));
