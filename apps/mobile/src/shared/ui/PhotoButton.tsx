import { radius, size } from '@qaris/tokens';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useT } from '../i18n';
import { Button } from './Button';
import { Row } from './layout';
import { PhotoSourceSheet } from './PhotoSourceSheet';

/** Chooses one optional photo, and shows it once chosen. */
export function PhotoButton({
  uri,
  onChange,
}: {
  uri?: string;
  onChange: (uri?: string) => void;
}): ReactNode {
  const t = useT();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <Row>
      {uri && (
        <Image
          source={uri}
          accessibilityLabel={t('chat.photo')}
          style={{ width: size.target, height: size.target, borderRadius: radius.tile }}
        />
      )}
      <Button
        flex={1}
        isSmall
        look="outlined"
        icon="camera-outline"
        label={t(uri ? 'account.changeAvatar' : 'photo.add')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <PhotoSourceSheet
          onPicked={onChange}
          onRemove={uri ? onChange : undefined}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Row>
  );
}
