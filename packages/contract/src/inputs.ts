import {
  HIGHEST_AMOUNT_HALALAS,
  isCityId,
  plainTyped,
  readMobile,
  readNumber,
  tidyLine,
  tidyText,
  toMoney,
  writeNumber,
  type Money,
  type NumberField,
  type Unit,
} from '@qaris/market';
import * as z from 'zod';
import type { FieldErrorCode } from './errors';

// Schemas for values as people type them. The forms and the server parse with the same ones.

type Typed = string | number;

export function refuse(context: z.RefinementCtx, code: FieldErrorCode, ...path: string[]): never {
  context.addIssue({ code: 'custom', message: code, path });
  return z.NEVER;
}

/** A field that may be left out, and that an empty string or null clears. */
export function blankable<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<z.ZodType<z.output<Schema> | null, z.input<Schema> | null>> {
  const blankToNull = (value: z.input<Schema> | null): unknown =>
    typeof value === 'string' && tidyText(value) === '' ? null : value;
  return z.preprocess(blankToNull, schema.nullable()).optional();
}

export function line(min: number, max: number): z.ZodString {
  return z.string().overwrite(tidyLine).min(min).max(max);
}

export function paragraphs(max: number): z.ZodString {
  return z.string().overwrite(tidyText).min(1).max(max);
}

function scaledNumber(unit: Unit, decimals: number): z.ZodType<bigint, Typed> {
  return z.union([z.string(), z.number()]).transform((value, context) => {
    if (value === '') return refuse(context, 'required');
    const reading = readNumber(String(value), unit, decimals);
    if ('scaled' in reading) return reading.scaled;
    // A JSON number has one reading, so 12.345 is only too precise.
    const isTooPrecise = typeof value === 'number' && reading.problem === 'ambiguous_number';
    return refuse(context, isTooPrecise ? 'too_many_decimals' : reading.problem);
  });
}

export function typedNumber({
  unit,
  decimals,
  min,
  max,
}: Omit<NumberField, 'kind'>): z.ZodType<number, Typed> {
  return scaledNumber(unit, decimals).transform((scaled, context) => {
    const value = Number(writeNumber(scaled, decimals));
    return value >= min && value <= max ? value : refuse(context, 'out_of_range');
  });
}

export function wholeNumber(min: number, max: number): z.ZodType<number, Typed> {
  return typedNumber({ unit: 'none', decimals: 0, min, max });
}

function typedMoney(lowestHalalas: bigint): z.ZodType<Money, Typed> {
  return scaledNumber('sar', 2).transform((halalas, context) =>
    halalas >= lowestHalalas && halalas <= HIGHEST_AMOUNT_HALALAS
      ? toMoney(halalas)
      : refuse(context, 'out_of_range'),
  );
}

export const Amount = typedMoney(1n);
export const AmountFromZero = typedMoney(0n);

export const Phone = z
  .string()
  .max(60)
  .transform(
    (typed, context) => readMobile(typed) ?? refuse(context, typed ? 'invalid_phone' : 'required'),
  );

export const Email = z
  .string()
  .max(254)
  .overwrite((typed) => plainTyped(typed).toLowerCase())
  .min(1)
  .pipe(z.email('invalid_email' satisfies FieldErrorCode));

export const CityId = z
  .string()
  .overwrite((typed) => plainTyped(typed).toLowerCase())
  .min(1)
  .refine(isCityId, 'unknown_city' satisfies FieldErrorCode);

export const Id = z.guid().toLowerCase();

export const PhotoUrl = z.string().min(1).max(500);

/** A switch in a query string. */
export const Flag = z.union([z.boolean(), z.stringbool()]);
