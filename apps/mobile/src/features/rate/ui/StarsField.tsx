import { space } from '@qaris/tokens';
import type { ReactNode } from 'react';
import { useField } from '@/shared/form';
import { useT } from '@/shared/i18n';
import { Field, Icon, Row, Touchable } from '@/shared/ui';

export function StarsField(): ReactNode {
  const t = useT();
  const { value, onChange, error } = useField<number>('stars');
  const label = t('rating.howWasIt');
  return (
    <Field label={label} error={error}>
      <Row gap="xs" role="radiogroup" aria-label={label} style={{ justifyContent: 'center' }}>
        {[1, 2, 3, 4, 5].map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            aria-label={t('rating.stars', { stars })}
            aria-checked={stars === value}
            onPress={() => onChange(stars)}
            style={{ padding: space.sm }}
          >
            <Icon name={stars <= (value ?? 0) ? 'star' : 'star-outline'} size={36} ink="brand" />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}
