import { AmountFromZero, typedNumber } from '@qaris/contract';
import {
  groupThousands,
  HIGHEST_AMOUNT_HALALAS,
  shortAmount,
  toMoney,
  UNIT_NAMES,
  type NumberField,
} from '@qaris/market';
import { useMemo, type ReactNode } from 'react';
import { currentLanguage, measure, sar, useT } from '../i18n';
import { Chip } from '../ui';
import { FormText, type FormTextProps } from './fields';
import { useField } from './use-field';

// Both fields say how they read what was typed, since "45 ألف" and "٤٥٬٠٠٠" are accepted.

const AMOUNT_BOUNDS = { min: '0.01', max: shortAmount(toMoney(HIGHEST_AMOUNT_HALALAS)) };

export function FormAmount({ hint, ...props }: FormTextProps): ReactNode {
  const amount = AmountFromZero.safeParse(useField(props.name).value).data;
  return (
    <FormText
      inputMode="decimal"
      bounds={AMOUNT_BOUNDS}
      after={UNIT_NAMES.sar[currentLanguage()]}
      hint={amount ? `= ${sar(amount)}` : hint}
      {...props}
    />
  );
}

export function FormNumber({ field, ...props }: FormTextProps & { field: NumberField }): ReactNode {
  const t = useT();
  const { value, onChange } = useField<string | number>(props.name);
  const typed = String(value ?? '');
  const number = useMemo(() => typedNumber(field), [field]).safeParse(typed).data;
  const isSigned = field.min < 0;
  const { unit, min, max } = field;

  return (
    <FormText
      inputMode={field.decimals > 0 ? 'decimal' : 'numeric'}
      isLatin={isSigned}
      bounds={unit === 'year' ? field : { min, max: groupThousands(max) }}
      hint={
        number !== undefined && (isSigned || String(number) !== typed)
          ? `= ${measure(number, unit)}`
          : undefined
      }
      after={
        // Number pads have no minus key.
        isSigned ? (
          <Chip
            label="+/−"
            spokenLabel={t('post.switchSign')}
            onPress={() =>
              onChange(typed.includes('-') ? typed.replace('-', '') : `-${typed.replace('+', '')}`)
            }
          />
        ) : (
          UNIT_NAMES[unit][currentLanguage()]
        )
      }
      {...props}
    />
  );
}
