import { brandNamed, SPEC_FIELDS, type Term } from '@qaris/market';
import type { ReactNode } from 'react';
import { FormText, useField } from '@/shared/form';
import { nameOf } from '@/shared/i18n';
import { Chip, ChipRow, Column } from '@/shared/ui';

/** Any brand can be typed. The usual ones are a tap away, and one lights up however it is spelt. */
export function BrandField({
  name,
  label,
  brands,
}: {
  name: string;
  label: string;
  brands: Term[];
}): ReactNode {
  const { value, onChange } = useField<string>(name);
  const recognised = brandNamed(value ?? '');
  return (
    <Column gap="xs">
      <FormText
        name={name}
        label={label}
        bounds={{ max: SPEC_FIELDS.make.maxLength }}
        autoCorrect={false}
      />
      {brands.length > 0 && (
        <ChipRow scrolls>
          {brands.map((brand) => (
            <Chip
              key={brand.id}
              label={nameOf(brand)}
              isChosen={brand === recognised}
              onPress={() => onChange(brand === recognised ? '' : nameOf(brand))}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
