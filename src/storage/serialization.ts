import { z } from 'zod';

const SCHEMA_VERSION = 1;

const envelopeSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION), data: z.unknown() });

/** Throws on invalid data, so that the app never stores a value that it cannot read. */
export function serializeValue<Value>(data: Value, schema: z.ZodType<Value>): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data: schema.parse(data) });
}

export function deserializeValue<Value>(json: string, schema: z.ZodType<Value>): Value {
  return schema.parse(envelopeSchema.parse(JSON.parse(json)).data);
}
