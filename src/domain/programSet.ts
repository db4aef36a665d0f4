import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { channelAssignmentsSchema, type ChannelAssignment } from './channelAssignment';
import { MAX_SET_NAME_LENGTH, MAX_SITE_NOTE_LENGTH, SLOTS } from './limits';
import { getProgramContent, programSchema, type Program, type ProgramContent } from './program';
import { createNameSchema, createTextSchema, createUniqueArraySchema } from './schemaBuilders';
import { createUniqueName, matchesQuery } from './text';
import { isProgramValid } from './validation/validateProgram';

export const programSetSchema = z.object({
  id: z.uuid(),
  name: createNameSchema(MAX_SET_NAME_LENGTH),
  siteNote: createTextSchema(MAX_SITE_NOTE_LENGTH),
  modelCode: z.string().nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  source: z.enum(['local', 'imported', 'readBack']),
  channelAssignments: channelAssignmentsSchema,
  /** Sorted by slot. */
  programs: createUniqueArraySchema(programSchema, 'slot'),
});
export type ProgramSet = z.infer<typeof programSetSchema>;

/** A set without ids, timestamps, source or validity: what a set file holds. */
export type SetContent = {
  name: string;
  siteNote: string;
  modelCode: string | null;
  channelAssignments: ChannelAssignment[];
  programs: ProgramContent[];
};

/** Gives the set and each of its programs a new id. */
export function createProgramSet(content: SetContent, source: ProgramSet['source']): ProgramSet {
  const now = new Date().toISOString();
  const emptySet: ProgramSet = {
    ...content,
    id: createUuid(),
    createdAt: now,
    updatedAt: now,
    source,
    programs: [],
  };
  return putPrograms(emptySet, content.programs);
}

export function createUniqueSetName(name: string, existingSets: { name: string }[]): string {
  const existingNames = existingSets.map(set => set.name);
  return createUniqueName(name, existingNames, MAX_SET_NAME_LENGTH);
}

export function getSetContent(set: SetContent): SetContent {
  const { name, siteNote, modelCode, channelAssignments } = set;
  return {
    name,
    siteNote,
    modelCode,
    channelAssignments,
    programs: set.programs.map(getProgramContent),
  };
}

export function haveEqualContent(a: ProgramSet, b: ProgramSet): boolean {
  // Parsing puts the keys in the schema's order, so equal content gives equal text.
  const [jsonA, jsonB] = [a, b].map(set =>
    JSON.stringify(getSetContent(programSetSchema.parse(set)))
  );
  return jsonA === jsonB;
}

export function findProgram(set: ProgramSet, slot: number): Program | null {
  return set.programs.find(program => program.slot === slot) ?? null;
}

export function listFreeSlots(set: ProgramSet): number[] {
  return SLOTS.filter(slot => !findProgram(set, slot));
}

/** Stores each content in its slot. A program that replaces another keeps that program's id. */
export function putPrograms(set: ProgramSet, contents: ProgramContent[]): ProgramSet {
  const updatedAt = new Date().toISOString();
  const newPrograms = contents.map(content => ({
    ...getProgramContent(content),
    id: findProgram(set, content.slot)?.id ?? createUuid(),
    setId: set.id,
    valid: isProgramValid(content, set),
    updatedAt,
  }));
  const otherPrograms = set.programs.filter(
    program => !contents.some(content => content.slot === program.slot)
  );
  return { ...set, programs: sortBySlot([...otherPrograms, ...newPrograms]) };
}

export function sortBySlot<Item extends { slot: number }>(items: Item[]): Item[] {
  return [...items].sort((a, b) => a.slot - b.slot);
}

/** Recomputes each program's validity if the set's model or chemicals differ from oldSet's. */
export function revalidatePrograms(set: ProgramSet, oldSet: ProgramSet): ProgramSet {
  if (set.modelCode === oldSet.modelCode && set.channelAssignments === oldSet.channelAssignments) {
    return set;
  }
  const programs = set.programs.map(program => {
    const valid = isProgramValid(program, set);
    return valid === program.valid ? program : { ...program, valid };
  });
  return { ...set, programs };
}

export function searchSets<Summary extends Pick<ProgramSet, 'name' | 'siteNote' | 'modelCode'>>(
  sets: Summary[],
  query: string
): Summary[] {
  return sets.filter(set => matchesQuery([set.name, set.siteNote, set.modelCode ?? ''], query));
}
