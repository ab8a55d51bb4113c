import { CATEGORIES, type CategoryId } from '@qaris/market';
import { space } from '@qaris/tokens';
import type { ReactNode } from 'react';
import { nameOf, useT } from '@/shared/i18n';
import { Card, Column, Icon, IconDisc, Row, Text } from '@/shared/ui';
import { CATEGORY_LOOKS } from '../model/wording';

interface Props {
  id: CategoryId;
  isChosen?: boolean;
  onPress: () => void;
  children?: ReactNode;
}

export function CategoryLine({ id, isChosen, onPress, children }: Props): ReactNode {
  const t = useT();
  return (
    <Card tone={isChosen ? 'brand' : undefined} onPress={onPress} style={{ padding: space.md }}>
      <Row gap="md">
        <IconDisc {...CATEGORY_LOOKS[id]} size={48} />
        <Column fills>
          <Text weight="semibold">{nameOf(CATEGORIES[id])}</Text>
          <Text size="caption" ink="textFaint">
            {t(`categoryHint.${id}`)}
          </Text>
        </Column>
        {children}
        <Icon
          name={isChosen ? 'checkmark-circle' : 'chevron-forward'}
          ink={isChosen ? 'brand' : 'textFaint'}
        />
      </Row>
    </Card>
  );
}
