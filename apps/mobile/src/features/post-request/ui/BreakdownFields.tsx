import { REQUEST_LIMITS } from '@qaris/contract';
import { SPEC_FIELDS } from '@qaris/market';
import type { ReactNode } from 'react';
import { FormCity, FormText, FormToggle, useField } from '@/shared/form';
import { nameOf, useT } from '@/shared/i18n';
import { Chip, ChipRow, Column, Row } from '@/shared/ui';
import { PinField } from './PinField';

export function BreakdownFields({
  type,
  photo,
}: {
  type: 'repair' | 'part';
  photo: ReactNode;
}): ReactNode {
  const t = useT();
  const note = useField<string>('note');
  const comma = t('newRequest.comma');
  const said = (note.value ?? '').split(comma).filter(Boolean);
  const toggle = (choice: string): void =>
    note.onChange(
      (said.includes(choice) ? said.filter((part) => part !== choice) : [...said, choice]).join(
        comma,
      ),
    );

  return (
    <>
      <Column gap="xs">
        <FormText
          multiline
          isGrowing
          name="note"
          label={t(`newRequest.${type}Note`)}
          placeholder={t('newRequest.notePlaceholder')}
          bounds={{ max: REQUEST_LIMITS.note }}
        />
        <ChipRow>
          {t(`newRequest.${type}Choices`)
            .split('|')
            .map((choice) => (
              <Chip
                key={choice}
                label={choice}
                isChosen={said.includes(choice)}
                onPress={() => toggle(choice)}
              />
            ))}
        </ChipRow>
      </Column>
      <PinField />
      <FormCity name="originCity" />
      {type === 'repair' && <FormToggle name="isLoaded" label={t('request.isLoaded')} />}
      {photo}
      <Row gap="md" align="flex-start">
        <FormText
          fills
          isOptional
          name="unitBrand"
          label={nameOf(SPEC_FIELDS.unitBrand)}
          bounds={{ max: SPEC_FIELDS.unitBrand.maxLength }}
        />
        {type === 'repair' && (
          <FormText
            fills
            isOptional
            name="alarmCode"
            label={t('request.alarmCode')}
            bounds={{ max: REQUEST_LIMITS.alarmCode }}
          />
        )}
      </Row>
    </>
  );
}
