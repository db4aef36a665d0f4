import { z } from 'zod';
import type { Range } from './limits';
import { countCharacters } from './text';

export function createIntegerSchema(range: Range): z.ZodInt {
  return z.int().min(range.min).max(range.max);
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(text => countCharacters(text) <= maxLength, `Text exceeds maxLength=${maxLength}`);
}

export function createNameSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1);
}

/** An array in which no two items have the same value for `key`. */
export function createUniqueArraySchema<Item>(
  itemSchema: z.ZodType<Item>,
  key: keyof Item & string
): z.ZodArray<z.ZodType<Item>> {
  return z
    .array(itemSchema)
    .refine(items => new Set(items.map(item => item[key])).size === items.length, {
      message: `Duplicate value for key=${key}`,
      params: { duplicateKey: key },
    });
}
