import { radius, space } from '@qaris/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useT } from '../i18n';
import { styleHook } from '../theme';
import { ActionBar, Body } from './Body';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  actions?: ReactNode;
  /** Fills the screen, and leaves any scrolling to its content. */
  isTall?: boolean;
  children: ReactNode;
}

export function Sheet({ title, onClose, actions, isTall, children }: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  return (
    <Overlay label={title} place="flex-end" onClose={onClose}>
      <View style={[styles.sheet, isTall && styles.tall]}>
        <Row style={styles.header}>
          <Text role="heading" size="heading" style={styles.tall}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        {isTall ? children : <Body>{children}</Body>}
        {actions && <ActionBar>{actions}</ActionBar>}
      </View>
    </Overlay>
  );
}

const useStyles = styleHook((colors) => ({
  sheet: {
    flexShrink: 1,
    marginTop: space.xl,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
  tall: { flex: 1 },
  header: {
    paddingStart: space.lg,
    paddingEnd: space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
