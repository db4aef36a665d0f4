import { readFileSync } from 'node:fs';
import type { ProgramSet } from '@/domain/programSet';
import type { IncomingFile, SharedFile } from '@/services/services';
import { createRepositories } from '@/storage/repositories';
import { FaultyStorage } from '../../dev/fakes/FaultyStorage';
import type { LinkProfile } from '../../dev/fakes/linkProfiles';
import { createController } from '../../dev/samples/sampleMachines';
import { createSimulation } from '../../dev/simulation';
import type { ControllerSimulator } from '../../dev/simulator/ControllerSimulator';
import { MemoryStorage } from './MemoryStorage';

export type PhoneOptions = {
  sets?: ProgramSet[];
  /** Advertised as "Washer 1", "Washer 2", …. The default is one empty SP-60. */
  controllers?: ControllerSimulator[];
  profile?: LinkProfile;
};

export type TestPhone = Awaited<ReturnType<typeof createPhone>>;

/** A phone's services, and direct access to its storage and to the machines in range. */
export async function createPhone({
  sets = [],
  controllers = [createController('SP-60')],
  profile,
}: PhoneOptions = {}) {
  const memoryStorage = new MemoryStorage();
  const repositories = createRepositories(memoryStorage);
  for (const set of sets) {
    await repositories.sets.addSet(set);
  }
  const { manager, bluetooth, controllerLink } = createSimulation(controllers, profile);
  const services = {
    controllerLink,
    bluetooth,
    storage: new FaultyStorage(memoryStorage),
    files: {
      shareFile: jest.fn(async (_file: SharedFile) => {}),
      pickFile: jest.fn(async (): Promise<IncomingFile | null> => null),
      subscribeToOpenedFiles: jest.fn((_listener: (file: IncomingFile) => void) => () => {}),
      readFont: async (fontFamily: string) =>
        Uint8Array.from(readFileSync(`assets/fonts/${fontFamily}.ttf`)),
    },
    haptics: { triggerFeedback: jest.fn() },
    keepAwake: { setEnabled: jest.fn() },
  };

  /** Latest first. */
  async function readStoredSets() {
    const index = await repositories.sets.readIndex();
    return Promise.all(index.map(async entry => (await repositories.sets.readSet(entry.id))!));
  }

  return {
    services,
    repositories,
    memoryStorage,
    manager,
    peripheral: manager.peripherals[0],
    controller: controllers[0],
    readStoredSets,
  };
}

export function createIncomingFile(bytes: Uint8Array, uri = 'content://mail/1'): IncomingFile {
  return {
    uri,
    readBytes: jest.fn(async maxByteCount => Uint8Array.from(bytes.subarray(0, maxByteCount))),
  };
}

/** The controller's records by slot, as plain arrays. */
export function dumpMemory({ memory }: ControllerSimulator) {
  return Object.fromEntries(
    memory.getDirectory().entries.map(({ slot }) => [slot, [...memory.getRecord(slot)]])
  );
}

/** The slot of each request of that name, in order of arrival. */
export function listRequestedSlots(
  controller: ControllerSimulator,
  name: 'readBlock' | 'writeBlock'
) {
  return controller.requests.filter(request => request.name === name).map(request => request.slot);
}
