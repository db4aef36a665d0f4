import { subDays } from 'date-fns/subDays';
import { v4 as createUuid } from 'uuid';
import { findModelById } from '@/domain/machineModels';
import type { TransferLog } from '@/domain/transferLog';
import type { Repositories } from '@/storage/repositories';
import type { FakePeripheral } from '../fakes/FakePeripheral';

/** Stores visits to the machine two months and one month ago. */
export async function storeSampleHistory(
  peripheral: FakePeripheral,
  { devices, snapshots, logs }: Repositories
): Promise<void> {
  const { id: deviceId, name } = peripheral;
  const { counters, params, modelId } = peripheral.controller.state;
  const lastVisit = subDays(new Date(), 30);

  await devices.recordVisit({
    id: deviceId,
    name,
    lastModelCode: findModelById(modelId)?.code ?? null,
  });
  await devices.updateDevice(deviceId, { lastSeenAt: lastVisit.toISOString() });
  for (const monthsAgo of [2, 1]) {
    await snapshots.saveSnapshot({
      ...params,
      deviceId,
      readAt: subDays(new Date(), 30 * monthsAgo).toISOString(),
      programsRun: counters.programsRun - 150 * monthsAgo,
      workingHours: counters.workingHours - 82 * monthsAgo,
      sinceService: counters.sinceService - 150 * monthsAgo,
      hysteresisC: monthsAgo + 2,
    });
  }

  const logFields: Partial<TransferLog>[] = [
    { direction: 'read', setName: `${name} as found` },
    { state: 'failed', error: 'Connection lost' },
    {},
  ];
  for (const fields of logFields) {
    await logs.saveLog({
      id: createUuid(),
      deviceId,
      deviceName: name,
      setId: null,
      setName: 'Harbor View Hotel',
      direction: 'write',
      state: 'done',
      error: null,
      programCount: 4,
      startedAt: lastVisit.toISOString(),
      endedAt: new Date(lastVisit.getTime() + 1400).toISOString(),
      ...fields,
    });
  }
}
