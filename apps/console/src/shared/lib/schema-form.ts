import { zodResolver } from '@hookform/resolvers/zod';
import { WITH_FIELD_CODES } from '@qaris/contract';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

/** A form checked by the same schema that the server uses. */
export function useSchemaForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
  { shouldFocusError = true } = {},
): UseFormReturn<Typed, unknown, Parsed> {
  return useForm({
    resolver: zodResolver(schema, WITH_FIELD_CODES),
    defaultValues,
    shouldFocusError,
  });
}
