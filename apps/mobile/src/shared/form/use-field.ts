import type { FieldErrorCode } from '@qaris/contract';
import { useController, useFormContext, type ControllerRenderProps } from 'react-hook-form';
import { leftToRight, useT } from '../i18n';

/** What an error about length or range tells the user. */
export interface Bounds {
  min?: number | string;
  max?: number | string;
}

interface BoundField<Value> extends Pick<ControllerRenderProps, 'ref'> {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  error?: string;
}

/** One field of the form around it, with its error in the user's language. */
export function useField<Value>(name: string, { min, max }: Bounds = {}): BoundField<Value> {
  const t = useT();
  const { trigger } = useFormContext();
  const { field, fieldState } = useController({ name });
  const code = fieldState.error?.message as FieldErrorCode | undefined;
  return {
    ref: field.ref,
    value: field.value as Value | undefined,
    onChange(value) {
      field.onChange(value);
      // An error goes as soon as it is fixed. None appears while someone is still typing.
      if (code) void trigger(name);
    },
    error:
      code &&
      t(`fieldError.${code}`, { min: leftToRight(String(min)), max: leftToRight(String(max)) }),
  };
}
