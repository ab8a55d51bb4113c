import { space } from '@qaris/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../device';
import { useDirection, useT } from '../i18n';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Overlay } from './Overlay';
import { PinchablePhoto } from './PinchablePhoto';
import { Text } from './Text';

export function PhotoViewer({
  urls,
  firstPage = 0,
  onClose,
}: {
  urls: string[];
  firstPage?: number;
  onClose: () => void;
}): ReactNode {
  const t = useT();
  const { Pager } = useDevice();
  const { top, bottom } = useSafeAreaInsets();
  const [page, setPage] = useState(firstPage);
  const position = t('photo.numbered', { number: page + 1, total: urls.length });
  return (
    <Overlay label={position} place="center" onClose={onClose}>
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[StyleSheet.absoluteFill, styles.dark, { paddingTop: top, paddingBottom: bottom }]}
      >
        <Row spreads style={styles.bar}>
          <Text weight="semibold" ink="onAction">
            {position}
          </Text>
          <IconButton icon="close" ink="onAction" label={t('common.close')} onPress={onClose} />
        </Row>
        <View style={styles.stage}>
          <Pager page={page} direction={useDirection()} onPageChange={setPage}>
            {urls.map((url) => (
              <PinchablePhoto key={url} url={url} />
            ))}
          </Pager>
        </View>
        {urls.length > 1 && (
          <Row spreads style={styles.bar}>
            <IconButton
              icon="chevron-back"
              ink="onAction"
              label={t('photo.previous')}
              isDisabled={page === 0}
              onPress={() => setPage(page - 1)}
            />
            <IconButton
              icon="chevron-forward"
              ink="onAction"
              label={t('photo.next')}
              isDisabled={page === urls.length - 1}
              onPress={() => setPage(page + 1)}
            />
          </Row>
        )}
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dark: { backgroundColor: 'black' },
  bar: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  stage: { flex: 1 },
});
