import type { TypedDetails } from '@qaris/contract';
import { CATEGORY_IDS, dealKindOf, type CategoryId } from '@qaris/market';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { CategoryLine } from '@/entities/listing';
import { useT } from '@/shared/i18n';
import { Column, Headline } from '@/shared/ui';

export function CategoryStep({ onChosen }: { onChosen: () => void }): ReactNode {
  const t = useT();
  const { getValues, setValue, clearErrors } = useFormContext<TypedDetails>();

  function choose(categoryId: CategoryId): void {
    setValue('categoryId', categoryId);
    setValue('dealKind', dealKindOf({ categoryId, dealKind: getValues('dealKind') }));
    clearErrors();
    onChosen();
  }

  return (
    <>
      <Headline title={t('post.categoryHeadline')} />
      <Column gap="sm">
        {CATEGORY_IDS.map((id) => (
          <CategoryLine
            key={id}
            id={id}
            isChosen={id === getValues('categoryId')}
            onPress={() => choose(id)}
          />
        ))}
      </Column>
    </>
  );
}
