import { groupThousands } from '@qaris/market';
import type { ReactNode } from 'react';
import { CategoryLine, openCategory, useCategories } from '@/entities/listing';
import { useRefetchOnReturn } from '@/shared/api';
import { useT } from '@/shared/i18n';
import { Awaiting, Body, Column, Screen, Text } from '@/shared/ui';

export function CategoriesPage(): ReactNode {
  const t = useT();
  const categories = useCategories();
  useRefetchOnReturn('categories');
  return (
    <Screen isTab title={t('tabs.categories')}>
      {categories.data ? (
        <Body>
          <Column gap="sm">
            {categories.data.map(({ id, activeCount }) => (
              <CategoryLine key={id} id={id} onPress={() => openCategory(id)}>
                <Text weight="bold" ink={activeCount > 0 ? 'text' : 'textFaint'}>
                  {groupThousands(activeCount)}
                </Text>
              </CategoryLine>
            ))}
          </Column>
        </Body>
      ) : (
        <Awaiting query={categories} />
      )}
    </Screen>
  );
}
