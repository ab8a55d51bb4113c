import { DescriptionInput, type ListingDetails } from '@qaris/contract';
import { CATEGORIES } from '@qaris/market';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { api } from '@/shared/api';
import { currentLanguage, useT } from '@/shared/i18n';
import { Button, Column, Row, Text } from '@/shared/ui';

export function GenerateButton({ details }: { details: ListingDetails }): ReactNode {
  const t = useT();
  const { getValues, setValue } = useFormContext<{ description?: string }>();
  const [replaced, setReplaced] = useState<{ own: string; generated: string }>();
  const { categoryId, title, specs, dealKind, ...others } = details;
  const fields = {
    ...others,
    ...specs,
    ...(CATEGORIES[categoryId].dealKinds.length > 1 && { dealKind }),
  };
  const hasEnough = DescriptionInput.safeParse({ categoryId, title, fields }).success;

  /** What the user wrote, which a second Generate must not replace with the first one's text. */
  function ownText(): string {
    const shown = getValues('description') ?? '';
    return shown === replaced?.generated ? replaced.own : shown;
  }

  const generate = useMutation({
    mutationFn: () =>
      api.describeListing({
        body: {
          categoryId,
          title,
          fields: { ...fields, description: ownText() },
          language: currentLanguage(),
        },
      }),
  });

  function show({ text }: { text: string }): void {
    setReplaced({ own: ownText(), generated: text });
    setValue('description', text);
  }

  function undo(): void {
    setValue('description', replaced?.own);
    setReplaced(undefined);
  }

  return (
    <Column gap="xs">
      <Row>
        <Button
          flex={1}
          isSmall
          look="strong"
          icon="sparkles"
          label={t('post.generate')}
          isDisabled={!hasEnough}
          isBusy={generate.isPending}
          onPress={() => generate.mutate(undefined, { onSuccess: show })}
        />
        {replaced && (
          <Button isSmall look="outlined" icon="arrow-undo" label={t('post.undo')} onPress={undo} />
        )}
      </Row>
      <Text size="caption" ink="textFaint">
        {t(hasEnough ? 'post.generateHint' : 'fieldError.too_few')}
      </Text>
    </Column>
  );
}
