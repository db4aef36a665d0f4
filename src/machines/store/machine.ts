import { ControllerError } from '@/controller/controllerError';
import type { ControllerInfo, ControllerLink, Directory } from '@/controller/controllerLink';
import type { RecordCache } from '@/controller/procedures/readRecords';
import { findModelById, type MachineModel } from '@/domain/machineModels';
import type { MaintenanceSnapshot } from '@/domain/maintenance';

export type Adapter = { deviceId: string; name: string };

/** What the app last read from a controller. */
export type Machine = {
  adapter: Adapter;
  info: ControllerInfo;
  /** Null until the user chooses one, if the model table lacks info.modelId. */
  model: MachineModel | null;
  directory: Directory;
  snapshot: MaintenanceSnapshot;
  recordCache: RecordCache;
};

export async function readMachine(
  link: ControllerLink,
  adapter: Adapter,
  lastMachine: Machine | null
): Promise<Machine> {
  // The directory is requested first: if the model ID changes after it, its revision is refused.
  const [directory, info, counters, params] = await Promise.all([
    link.readDirectory(),
    link.readInfo(),
    link.readCounters(),
    link.readParams(),
  ]);
  const isSameController =
    lastMachine?.adapter.deviceId === adapter.deviceId && lastMachine.info.modelId === info.modelId;
  return {
    adapter,
    info,
    directory,
    snapshot: {
      deviceId: adapter.deviceId,
      readAt: new Date().toISOString(),
      ...counters,
      ...params,
    },
    model: isSameController ? lastMachine.model : findModelById(info.modelId),
    recordCache: isSameController ? lastMachine.recordCache : new Map(),
  };
}

/** Such an ID may belong to a model that is newer than the table, so it is never overwritten. */
export function hasUnlistedModelId({ info }: Machine): boolean {
  return info.modelId !== 0 && findModelById(info.modelId) === null;
}

export async function storeModelId(link: ControllerLink, modelId: number): Promise<void> {
  await link.writeModelId(modelId);
  const storedModelId = await link.readModelId();
  if (storedModelId !== modelId) {
    throw new ControllerError(
      'VERIFICATION_FAILED',
      `Wrote modelId=${modelId} but read back ${storedModelId}`
    );
  }
}
