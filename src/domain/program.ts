import { z } from 'zod';
import { bathSchema, type Bath } from './bath';
import { MAX_BATH_COUNT, MAX_NAME_LENGTH, MAX_RECORD_LENGTH, RANGES } from './limits';
import { createIntegerSchema, createNameSchema } from './schemaBuilders';

const slotAndNameFields = {
  slot: createIntegerSchema(RANGES.slot),
  name: createNameSchema(MAX_NAME_LENGTH),
};

export const editableContentSchema = z.object({
  ...slotAndNameFields,
  baths: z.array(bathSchema).min(1).max(MAX_BATH_COUNT),
});

export const viewOnlyContentSchema = z.object({
  ...slotAndNameFields,
  /** The controller's record in base64, written back verbatim. */
  rawRecord: z
    .base64()
    .min(1)
    .max((MAX_RECORD_LENGTH / 3) * 4),
  /** The model that the raw values in rawRecord are scaled for. */
  modelCode: z.string().min(1),
});

/** A program without ids, timestamp or validity: what a file or a controller holds. */
export type ProgramContent = EditableContent | ViewOnlyContent;
export type EditableContent = z.infer<typeof editableContentSchema>;
export type ViewOnlyContent = z.infer<typeof viewOnlyContentSchema>;

const metadataSchema = z.object({
  id: z.uuid(),
  setId: z.uuid(),
  valid: z.boolean(),
  updatedAt: z.iso.datetime(),
});
type ProgramMetadata = z.infer<typeof metadataSchema>;

export const programSchema = z.union([
  editableContentSchema.extend(metadataSchema.shape),
  viewOnlyContentSchema.extend(metadataSchema.shape),
]);

export type Program = EditableProgram | ViewOnlyProgram;
export type EditableProgram = EditableContent & ProgramMetadata;
export type ViewOnlyProgram = ViewOnlyContent & ProgramMetadata;

export function isViewOnly<Content extends ProgramContent>(
  program: Content
): program is Extract<Content, ViewOnlyContent> {
  return 'rawRecord' in program;
}

export function isEditable<Content extends ProgramContent>(
  program: Content
): program is Extract<Content, EditableContent> {
  return 'baths' in program;
}

export function getProgramContent(program: ProgramContent): ProgramContent {
  const { slot, name } = program;
  return isViewOnly(program)
    ? { slot, name, rawRecord: program.rawRecord, modelCode: program.modelCode }
    : { slot, name, baths: program.baths };
}

/** The baths of all the editable programs. */
export function listBaths(programs: ProgramContent[]): Bath[] {
  return programs.filter(isEditable).flatMap(program => program.baths);
}
