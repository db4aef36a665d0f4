import { AGITATION_IDS, FILL_TYPES, type Bath } from '@/domain/bath';
import { COMMON_CHANNEL_ASSIGNMENTS } from '@/domain/channelAssignment';
import {
  CHANNEL_COUNT,
  CHANNELS,
  listIntegers,
  MAX_NAME_LENGTH,
  RANGES,
  SLOTS,
} from '@/domain/limits';
import { MACHINE_MODELS } from '@/domain/machineModels';
import type { SetContent } from '@/domain/programSet';
import { createSamplePrograms } from './sampleSets';

type GetRandomInteger = (min: number, max: number) => number;

const TOWNS = ['Harbor', 'Oakfield', 'Lakeside', 'Montréal', 'Zürich', 'Fairview', 'Kingsport'];
const SITE_TYPES = ['Hotel', 'Care Home', 'Hospital', 'Spa', 'Laundry', 'Fire Hall'];

/** Every tenth set is a maximum set; the others hold 3 to 10 templates. */
export function generateSets(setCount: number, seed: number): SetContent[] {
  const getRandomInteger = createRandomGenerator(seed);
  const pickItem = <Item>(items: readonly Item[]): Item =>
    items[getRandomInteger(0, items.length - 1)];

  return listIntegers({ min: 1, max: setCount }).map(setNumber => {
    if (setNumber % 10 === 0) {
      return { ...generateMaximumSet(seed + setNumber), name: `Maximum set ${setNumber}` };
    }
    const modelCode = pickItem(MACHINE_MODELS).code;
    return {
      name: `${pickItem(TOWNS)} ${pickItem(SITE_TYPES)} ${setNumber}`,
      siteNote: `Washer ${getRandomInteger(1, 9)}`,
      modelCode,
      channelAssignments: COMMON_CHANNEL_ASSIGNMENTS,
      programs: createSamplePrograms(modelCode).slice(0, getRandomInteger(3, 10)),
    };
  });
}

/** 30 programs of 12 baths with 8 series doses each, and every text at its maximum length. */
export function generateMaximumSet(seed: number): SetContent {
  const getRandomInteger = createRandomGenerator(seed);
  return {
    name: 'Westmoreland Memorial Hospital, Wing B–D',
    siteNote: 'Lower ground floor, past the boiler room. Ask at the loading dock for the key. '
      .repeat(3)
      .slice(0, 200),
    modelCode: 'SP-60',
    channelAssignments: CHANNELS.map(channel => ({
      channel,
      name: createLongName(channel, 'Concentrated emulsion'),
      chemicalType: 'other',
      flowRateMlPerMin: 1250,
    })),
    programs: SLOTS.map(slot => ({
      slot,
      name: createLongName(slot, 'Workwear decontamination'),
      baths: listIntegers(RANGES.bathIndex).map(index =>
        generateMaximumBath(index, getRandomInteger)
      ),
    })),
  };
}

function generateMaximumBath(index: number, getRandomInteger: GetRandomInteger): Bath {
  const channelOffset = getRandomInteger(0, CHANNEL_COUNT - 1);
  const steps = CHANNELS.map(order => ({
    channel: ((order + channelOffset) % CHANNEL_COUNT) + 1,
    order,
    durationSec: getRandomInteger(1, 30),
    enabled: true,
  }));
  return {
    index,
    name: createLongName(index + 1, 'Intermediate extraction'),
    fillType: FILL_TYPES[getRandomInteger(0, 3)],
    levelPct: getRandomInteger(20, 100),
    tempC: getRandomInteger(20, index === 0 ? 45 : 90),
    agitationId: AGITATION_IDS[getRandomInteger(0, 3)],
    rpmWash: getRandomInteger(20, 60),
    durationMin: getRandomInteger(4, 20),
    dosing: { mode: 'series', parallelSec: 0, steps },
    drainType: 'spinHigh',
    spinRpm: getRandomInteger(400, 1000),
    spinDurationMin: getRandomInteger(1, 15),
  };
}

function createLongName(prefixNumber: number, text: string): string {
  return `${prefixNumber} ${text}`.slice(0, MAX_NAME_LENGTH);
}

/** A Park–Miller generator: the same seed gives the same sequence on every run. */
function createRandomGenerator(seed: number): GetRandomInteger {
  let state = seed;
  return (min, max) => {
    state = (state * 48271) % 2147483647;
    return min + (state % (max - min + 1));
  };
}
