import { z } from 'zod';
import { bathSchema, clearUnusedSpinFields, reindexBaths, type Bath } from '../bath';
import { channelAssignmentsSchema } from '../channelAssignment';
import { dosingSchema } from '../dosing';
import { CHANNEL_COUNT, MAX_BATH_COUNT, MAX_PROGRAM_COUNT } from '../limits';
import { editableContentSchema, getProgramContent, viewOnlyContentSchema } from '../program';
import { programSetSchema } from '../programSet';
import { createNameSchema, createUniqueArraySchema } from '../schemaBuilders';
import { SET_FILE_FORMAT, SET_FILE_SCHEMA_VERSION } from './setFileFormat';

export const MAX_MODEL_CODE_LENGTH = 40;

const modelCodeSchema = createNameSchema(MAX_MODEL_CODE_LENGTH);

// The rpm fields have no range here, because decodeSetFile clamps them to the model's.
const fileBathSchema = bathSchema
  .extend({
    rpmWash: z.int(),
    dosing: dosingSchema.extend({ steps: limitItemCount(dosingSchema.shape.steps, CHANNEL_COUNT) }),
    spinRpm: z.int().nullable(),
  })
  .transform(clearUnusedSpinFields);

const fileBathsSchema = limitItemCount(z.array(fileBathSchema).min(1), MAX_BATH_COUNT)
  .refine(isSortedByIndex)
  .transform(reindexBaths);

// The added discriminator makes zod report the issues of one variant instead of both.
const fileProgramSchema = z
  .looseObject({})
  .transform((fields): unknown => ({
    ...fields,
    isViewOnly: 'rawRecord' in fields && !('baths' in fields),
  }))
  .pipe(
    z.discriminatedUnion('isViewOnly', [
      editableContentSchema.extend({ isViewOnly: z.literal(false), baths: fileBathsSchema }),
      viewOnlyContentSchema.extend({ isViewOnly: z.literal(true), modelCode: modelCodeSchema }),
    ])
  )
  .transform(getProgramContent);

/** Identifies a set file of any schema version. */
export const formatMarkerSchema = z.object({ format: z.literal(SET_FILE_FORMAT) });

// Issues are reported in key order, so schemaVersion precedes the fields that depend on it.
export const setFileSchema = z.object({
  schemaVersion: z.literal(SET_FILE_SCHEMA_VERSION),
  set: programSetSchema.pick({ name: true, siteNote: true }).extend({
    modelCode: modelCodeSchema.nullable(),
    channelAssignments: limitItemCount(channelAssignmentsSchema, CHANNEL_COUNT),
    programs: limitItemCount(createUniqueArraySchema(fileProgramSchema, 'slot'), MAX_PROGRAM_COUNT),
  }),
});

/** Checks the length before the items, so that an oversized array is rejected without parsing it. */
function limitItemCount<Item>(schema: z.ZodType<Item[]>, maxCount: number): z.ZodType<Item[]> {
  const lengthSchema: z.ZodType = z.array(z.unknown()).max(maxCount);
  return lengthSchema.pipe(schema);
}

/** If the indexes contradict the array order, the intended wash sequence is ambiguous. */
function isSortedByIndex(baths: Bath[]): boolean {
  return baths.slice(1).every((bath, previousIndex) => bath.index >= baths[previousIndex].index);
}
