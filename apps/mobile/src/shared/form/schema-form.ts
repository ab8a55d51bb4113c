import { zodResolver } from '@hookform/resolvers/zod';
import { WITH_FIELD_CODES } from '@qaris/contract';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { isFailure, showFailure } from '../api';

export type SchemaForm<Typed extends FieldValues, Parsed> = UseFormReturn<Typed, unknown, Parsed>;

/** A form checked by the same schema that the server uses. */
export function useSchemaForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
): SchemaForm<Typed, Parsed> {
  return useForm({ resolver: zodResolver(schema, WITH_FIELD_CODES), defaultValues });
}

/** Puts the server's objections beside their fields, and says that the save failed. */
export function showRefusal<Typed extends FieldValues>(
  form: Pick<UseFormReturn<Typed>, 'setError'>,
  error: unknown,
): void {
  if (isFailure(error, 'invalid_input')) {
    for (const [name, message] of Object.entries(error.details.fields ?? {}))
      form.setError(name as Path<Typed>, { message });
  }
  showFailure(error);
}
