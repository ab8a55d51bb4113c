import {
  CATEGORIES,
  CONDITION_NAMES,
  COOLING_BRANDS,
  SPEC_FIELDS,
  type CategoryId,
  type SpecKey,
} from '@qaris/market';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandField } from '@/entities/listing';
import { FormChoice, FormNumber, FormText, FormToggle } from '@/shared/form';
import { nameOf } from '@/shared/i18n';
import { Row } from '@/shared/ui';

export function SpecFields({
  categoryId,
  keys,
}: {
  categoryId: CategoryId;
  keys: SpecKey[];
}): ReactNode {
  return (
    <Row wraps gap="md" align="flex-start">
      {keys.map((key) => (
        <View
          key={key}
          style={SPEC_FIELDS[key].kind === 'number' || key === 'model' ? styles.half : styles.whole}
        >
          {specField(categoryId, key)}
        </View>
      ))}
    </Row>
  );
}

function specField(categoryId: CategoryId, key: SpecKey): ReactNode {
  const field = SPEC_FIELDS[key];
  const props = { name: `specs.${key}`, label: nameOf(field) };
  switch (field.kind) {
    case 'brand':
      return (
        <BrandField
          {...props}
          brands={key === 'make' ? CATEGORIES[categoryId].makes : COOLING_BRANDS}
        />
      );
    case 'text':
      return <FormText {...props} bounds={{ max: field.maxLength }} />;
    case 'number':
      return <FormNumber {...props} field={field} />;
    case 'choice':
      return (
        <FormChoice
          {...props}
          isClearable
          options={field.options}
          nameOf={(option) => nameOf(CONDITION_NAMES[option])}
        />
      );
    case 'flag':
      return <FormToggle {...props} />;
  }
}

const styles = StyleSheet.create({
  half: { flexBasis: '45%', flexGrow: 1 },
  whole: { width: '100%' },
});
