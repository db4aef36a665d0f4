import type { MachineModel } from '@/domain/machineModels';
import type { ProgramContent } from '@/domain/program';
import { ControllerError } from '../controllerError';
import type { ControllerLink, Directory } from '../controllerLink';
import { areDirectoriesEqual } from '../memoryLayout';
import { decodeProgram } from '../record/decodeProgram';
import { readRecords, type ReadOptions } from './readRecords';
import { throwIfCancelled } from './transferBlocks';

/** Reads every program that the directory lists. Rejects if the memory changes meanwhile. */
export async function readMemory(
  link: ControllerLink,
  directory: Directory,
  model: MachineModel,
  options: ReadOptions
): Promise<ProgramContent[]> {
  const records = await readRecords(link, directory.entries, options);
  const finalDirectory = await link.readDirectory();
  throwIfCancelled(options.signal);
  if (!areDirectoriesEqual(directory, finalDirectory)) {
    throw new ControllerError(
      'REVISION_MISMATCH',
      `Directory changed during the read, from revision=${directory.revision} to revision=${finalDirectory.revision}`
    );
  }
  return records.map(record => decodeProgram(record, model));
}
