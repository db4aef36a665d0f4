import { createProgramSet, type ProgramSet } from '@/domain/programSet';
import type { KeyValueStorage } from '@/storage/keyValueStorage';
import { createRepositories } from '@/storage/repositories';
import { getSetKey } from '@/storage/setIndex';
import { generateMaximumSet, generateSets } from '../samples/generateSets';
import { storeSampleHistory } from '../samples/sampleHistory';
import { storePrograms } from '../samples/sampleMachines';
import { createSamplePrograms, createSampleSets } from '../samples/sampleSets';
import type { Simulation } from '../simulation';
import type {
  ControllerSimulator,
  FaultType,
  ReceivedRequest,
} from '../simulator/ControllerSimulator';

export type EventContext = {
  simulation: Simulation;
  storage: KeyValueStorage;
  /** The number that replaces N in the event's name. */
  count: number;
  seed: number;
};

export type ScenarioEvent = {
  label: string;
  applyEvent: (context: EventContext) => Promise<void> | void;
};

/** These write to storage behind the app's cache, so the app must restart afterwards. */
export const DATA_EVENTS: Record<string, ScenarioEvent> = {
  'sample-sets': {
    label: 'Load sample sets',
    applyEvent: ({ storage }) => storeSets(storage, createSampleSets()),
  },
  'sample-history': { label: 'Load earlier visits', applyEvent: storeHistory },
  'maximum-set': {
    label: 'Load a maximum set',
    applyEvent: ({ storage, seed }) =>
      storeSets(storage, [createProgramSet(generateMaximumSet(seed), 'local')]),
  },
  'generated-sets-N': {
    label: 'Generate N sets',
    applyEvent: ({ storage, count, seed }) =>
      storeSets(
        storage,
        generateSets(count, seed).map(content => createProgramSet(content, 'local'))
      ),
  },
  'corrupt-set': { label: 'Add a corrupt set', applyEvent: storeCorruptSet },
};

export const MACHINE_EVENTS: Record<string, ScenarioEvent> = {
  'drop-at-program-N': {
    label: 'Drop the link at program N',
    applyEvent: context =>
      injectFault(
        context,
        'disconnect',
        request => request.name === 'writeBlock' && request.slot === context.count
      ),
  },
  'power-loss-at-program-N': {
    label: 'Cut the power at program N',
    applyEvent: context =>
      injectFault(
        context,
        'powerLoss',
        request => request.name === 'writeBlock' && request.slot === context.count
      ),
  },
  'drop-reading-program-N': {
    label: 'Drop the link reading program N',
    applyEvent: context =>
      injectFault(
        context,
        'disconnect',
        request => request.name === 'readBlock' && request.slot === context.count
      ),
  },
  'drop-at-commit': {
    label: 'Drop the link at the commit',
    applyEvent: context =>
      injectFault(context, 'disconnectBeforeResponse', request => request.name === 'commit'),
  },
  'drop-now': {
    label: 'Drop the link now',
    applyEvent: context =>
      getControllers(context).forEach(controller => controller.dropConnection()),
  },
  'keypad-edit': {
    label: 'Edit Washer 1 on its keypad',
    applyEvent: context =>
      storePrograms(
        getControllers(context)[0],
        'SP-60',
        createSamplePrograms('SP-60', ['Microfibre mops']).map(program => ({
          ...program,
          slot: 20,
        }))
      ),
  },
  'full-machine': {
    label: 'Fill Washer 1 with 30 programs',
    applyEvent: context =>
      storePrograms(
        getControllers(context)[0],
        'SP-60',
        generateMaximumSet(context.seed + 1).programs
      ),
  },
  'unlisted-model': {
    label: 'Give Washer 3 an unknown model ID',
    applyEvent: context => {
      getControllers(context)[2].state.modelId = 999;
    },
  },
};

/** Applies an event by a name such as "sample-sets" or "drop-at-program-3". */
export async function applyNamedEvent(
  name: string,
  context: Omit<EventContext, 'count'>
): Promise<void> {
  const event = { ...DATA_EVENTS, ...MACHINE_EVENTS }[name.replace(/\d+$/, 'N')];
  if (!event) {
    throw new Error(`Unknown scenario name=${name}`);
  }
  await event.applyEvent({ ...context, count: Number(name.split('-').at(-1)) });
}

function getControllers({ simulation }: EventContext): ControllerSimulator[] {
  return simulation.manager.peripherals.map(peripheral => peripheral.controller);
}

/** The fault fires once on each machine. */
function injectFault(
  context: EventContext,
  type: FaultType,
  matchesRequest: (request: ReceivedRequest) => boolean
): void {
  getControllers(context).forEach(controller => controller.injectFault(type, matchesRequest));
}

/** Skips the sets that exist already, so that reloading the page adds no copies. */
async function storeSets(storage: KeyValueStorage, newSets: ProgramSet[]): Promise<void> {
  const { sets } = createRepositories(storage);
  const existingNames = (await sets.readIndex()).map(entry => entry.name);
  for (const set of newSets.filter(({ name }) => !existingNames.includes(name))) {
    await sets.addSet(set);
  }
}

async function storeCorruptSet({ storage }: EventContext): Promise<void> {
  const set = {
    ...createSampleSets()[0],
    id: '00000000-0000-4000-8000-000000000000',
    name: 'Riverside Clinic',
  };
  await storeSets(storage, [set]);
  await storage.setMany({ [getSetKey(set.id)]: '{"schemaVersion":1,"data":{"na' });
}

async function storeHistory({ storage, simulation }: EventContext): Promise<void> {
  const repositories = createRepositories(storage);
  if ((await repositories.logs.readValue()).length === 0) {
    for (const peripheral of simulation.manager.peripherals.slice(0, 2)) {
      await storeSampleHistory(peripheral, repositories);
    }
  }
}
