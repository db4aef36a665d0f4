import { format } from 'date-fns/format';
import { ControllerError } from '@/controller/controllerError';
import type { Directory } from '@/controller/controllerLink';
import { readMemory } from '@/controller/procedures/readMemory';
import { getSlotWrites, type WritePlan } from '@/controller/procedures/writePlan';
import type { WriteOptions, WriteProcedure } from '@/controller/procedures/WriteProcedure';
import type { ChannelAssignment } from '@/domain/channelAssignment';
import type { Device } from '@/domain/device';
import { MAX_SITE_NOTE_LENGTH } from '@/domain/limits';
import {
  createProgramSet,
  putPrograms,
  type ProgramSet,
  type SetContent,
} from '@/domain/programSet';
import { truncateText } from '@/domain/text';
import type { Repositories } from '@/storage/repositories';
import type { Machine } from './machine';
import { reportHistoryFailure } from './reportHistoryFailure';
import type { StoreDependencies } from './storeDependencies';

export type WriteJob = {
  type: 'write';
  set: ProgramSet;
  plan: WritePlan;
  procedure: WriteProcedure;
};

/** `set` is the set to overwrite, or null to read into a new one. */
export type ReadJob = { type: 'read' | 'backup'; set: ProgramSet | null };

export type TransferJob = WriteJob | ReadJob;

export type JobResult = {
  /** The set that was written, or that the read produced. */
  set: ProgramSet;
  programCount: number;
  /** What the controller holds now. */
  directory: Directory;
};

type JobContext = { dependencies: StoreDependencies; machine: Machine; options: WriteOptions };

export function runJob(job: TransferJob, context: JobContext): Promise<JobResult> {
  return job.type === 'write' ? runWriteJob(job, context) : runReadJob(job, context);
}

export function getFailureNote(job: TransferJob): string | null {
  const notes = { old: null, new: 'Saved but not verified', unknown: 'Result unknown' };
  return job.type === 'write' ? notes[job.procedure.getMemoryState()] : null;
}

export function createReadSetName(jobType: ReadJob['type']): string {
  return `${jobType === 'backup' ? 'Backup' : 'Memory'} ${format(new Date(), 'yyyy-MM-dd')}`;
}

async function runWriteJob(
  { set, plan, procedure }: WriteJob,
  { dependencies, machine, options }: JobContext
): Promise<JobResult> {
  const { sets, devices } = dependencies.repositories;
  const indexEntry = (await sets.readIndex()).find(entry => entry.id === set.id);
  if (indexEntry?.updatedAt !== set.updatedAt || machine.model?.code !== set.modelCode) {
    throw new ControllerError(
      'REVISION_MISMATCH',
      `setId=${set.id} or modelId=${machine.info.modelId} changed after the review`
    );
  }
  try {
    const directory = await procedure.runAttempt(options);
    return { set, programCount: getSlotWrites(plan).length, directory };
  } finally {
    if (procedure.getMemoryState() !== 'old') {
      reportHistoryFailure(
        dependencies,
        devices.updateDevice(machine.adapter.deviceId, { lastWrittenSetId: set.id })
      );
    }
  }
}

async function runReadJob(
  job: ReadJob,
  { dependencies, machine, options }: JobContext
): Promise<JobResult> {
  const { model, directory, recordCache } = machine;
  if (!model) {
    throw new ControllerError('MODEL_UNKNOWN', `No model for modelId=${machine.info.modelId}`);
  }
  if (directory.entries.length === 0) {
    throw new ControllerError(
      'MEMORY_EMPTY',
      `Directory with revision=${directory.revision} has no entries`
    );
  }
  const programs = await readMemory(dependencies.services.controllerLink, directory, model, {
    ...options,
    cache: recordCache,
  });
  try {
    const set = await saveReadResult(
      job,
      { modelCode: model.code, programs },
      machine,
      dependencies
    );
    return { set, programCount: programs.length, directory };
  } catch (error) {
    throw new ControllerError(
      'SAVE_FAILED',
      `Storing programCount=${programs.length} failed: ${error}`
    );
  }
}

async function saveReadResult(
  job: ReadJob,
  { modelCode, programs }: Pick<SetContent, 'modelCode' | 'programs'>,
  { adapter }: Machine,
  { repositories, showError }: StoreDependencies
): Promise<ProgramSet> {
  if (job.set) {
    return repositories.sets.updateSet(job.set.id, set =>
      putPrograms({ ...set, modelCode, source: 'readBack', programs: [] }, programs)
    );
  }
  // The label and the chemicals are optional: unreadable ones must not prevent a backup.
  let device: Device | undefined;
  let channelAssignments: ChannelAssignment[] = [];
  try {
    device = (await repositories.devices.readValue()).find(({ id }) => id === adapter.deviceId);
    channelAssignments = await readLastWrittenAssignments(device, repositories);
  } catch (error) {
    showError('Couldn’t read this machine’s chemicals. Name them in the new set.', error);
  }

  const name = createReadSetName(job.type);
  const siteNote = truncateText(device?.label ?? adapter.name, MAX_SITE_NOTE_LENGTH);
  return repositories.sets.addSet(
    createProgramSet({ name, siteNote, modelCode, channelAssignments, programs }, 'readBack')
  );
}

async function readLastWrittenAssignments(
  device: Device | undefined,
  { sets }: Repositories
): Promise<ChannelAssignment[]> {
  const set = device?.lastWrittenSetId ? await sets.readSet(device.lastWrittenSetId) : null;
  return set?.channelAssignments ?? [];
}
