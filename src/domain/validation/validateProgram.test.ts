import {
  createBathsFixture,
  createParallelDosing,
  createProgramFixture,
  createSeriesDosing,
  createSpin,
} from '../../../test/support/fixtures';
import type { Bath } from '../bath';
import { COMMON_CHANNEL_ASSIGNMENTS } from '../channelAssignment';
import { disableChannel } from '../editing/editDosing';
import { isProgramValid, validateBaths } from './validateProgram';

const [CHLORINE, SOUR, OXYGEN] = [3, 4, 6];
const CONTEXT = {
  modelCode: 'SP-60',
  channelAssignments: [
    ...COMMON_CHANNEL_ASSIGNMENTS,
    { channel: OXYGEN, name: 'Peroxide', chemicalType: 'oxygenBleach', flowRateMlPerMin: null },
  ],
};

function listIssues(...baths: Partial<Bath>[]) {
  return validateBaths(createBathsFixture(...baths), CONTEXT).map(
    issue => `${issue.severity} ${issue.code} in bath ${issue.bathIndex + 1}`
  );
}

function doseChannels(...channels: number[]) {
  return { dosing: createSeriesDosing(channels) };
}

describe('a single bath', () => {
  test.each([
    ['levelOutOfRange', { levelPct: 101 }],
    ['heatingWithoutWater', { levelPct: 0 }],
    ['washSpeedOutOfRange', { rpmWash: 9 }],
    ['bathTimeOutOfRange', { durationMin: 61 }],
    ['dosingTimeOutOfRange', { durationMin: 20, dosing: createSeriesDosing([1], 601) }],
    ['dosingTimeMissing', { dosing: createParallelDosing([1], 0) }],
    ['dosingExceedsBath', { durationMin: 1, dosing: createSeriesDosing([1, 2], 31) }],
    ['spinSpeedInvalid', createSpin(1001)],
    ['spinTimeInvalid', { ...createSpin(500), spinDurationMin: null }],
  ])('has the error %s', (code, bath) => {
    expect(listIssues(bath)).toEqual([`error ${code} in bath 1`]);
  });

  test.each([
    ['firstBathTooHot', { tempC: 49 }],
    ['washSpeedHigh', { rpmWash: 61 }],
    ['lastBathNotDrained', { drainType: 'noDrain' }],
  ])('has the warning %s', (code, bath) => {
    expect(listIssues(bath)).toEqual([`warning ${code} in bath 1`]);
  });

  test.each([
    ['no enabled channel', {}],
    ['no water and no heating', { levelPct: 0, tempC: 0 }],
    ['48 °C as the first bath', { tempC: 48 }],
    ['60 rpm', { rpmWash: 60 }],
    [
      'series dosing as long as the bath',
      { durationMin: 1, dosing: createSeriesDosing([1, 2], 30) },
    ],
    [
      'two parallel doses as long as the bath',
      { durationMin: 1, dosing: createParallelDosing([1, 2], 60) },
    ],
  ])('has no issue with %s', (_description, bath) => {
    expect(listIssues(bath)).toEqual([]);
  });

  test('may not heat at a level that scales to the raw value 0', () => {
    expect(listIssues({ levelPct: 1 })).toEqual(['error heatingWithoutWater in bath 1']);
  });

  test('may not exceed 90 °C', () => {
    expect(listIssues({}, { tempC: 91 })).toEqual(['error temperatureOutOfRange in bath 2']);
  });
});

describe('chlorine bleach', () => {
  test('with sour in series is an error', () => {
    expect(listIssues(doseChannels(CHLORINE, SOUR))).toEqual(['error chlorineWithSour in bath 1']);
  });

  test('with oxygen bleach in parallel is an error', () => {
    expect(listIssues({ dosing: createParallelDosing([CHLORINE, OXYGEN], 10) })).toEqual([
      'error chlorineWithOxygenBleach in bath 1',
    ]);
  });

  test('carried over two undrained baths into sour is an error', () => {
    expect(
      listIssues(
        { ...doseChannels(CHLORINE), drainType: 'noDrain' },
        { drainType: 'noDrain' },
        doseChannels(SOUR)
      )
    ).toEqual(['error chlorineWithSour in bath 3']);
  });

  test('dosed into undrained sour is an error', () => {
    expect(
      listIssues({ ...doseChannels(SOUR), drainType: 'noDrain' }, doseChannels(CHLORINE))
    ).toEqual(['error chlorineWithSour in bath 2']);
  });

  test('followed directly by sour is a warning', () => {
    expect(listIssues(doseChannels(CHLORINE), doseChannels(SOUR))).toEqual([
      'warning sourAfterChlorine in bath 2',
    ]);
  });

  test('followed by a rinse and then sour has no issue', () => {
    expect(listIssues(doseChannels(CHLORINE), {}, doseChannels(SOUR))).toEqual([]);
  });

  test('with a sour channel that is switched off has no issue', () => {
    expect(
      listIssues({ dosing: disableChannel(createSeriesDosing([CHLORINE, SOUR]), SOUR) })
    ).toEqual([]);
  });

  test('at 66 °C is a warning', () => {
    expect(listIssues({}, { ...doseChannels(CHLORINE), tempC: 66 })).toEqual([
      'warning chlorineTooHot in bath 2',
    ]);
  });

  test('at 65 °C has no issue', () => {
    expect(listIssues({}, { ...doseChannels(CHLORINE), tempC: 65 })).toEqual([]);
  });
});

test('a warning leaves a program valid', () => {
  expect(
    isProgramValid(createProgramFixture({ baths: createBathsFixture({ rpmWash: 61 }) }), CONTEXT)
  ).toBe(true);
});

test('an error in any bath makes a program invalid', () => {
  expect(
    isProgramValid(
      createProgramFixture({ baths: createBathsFixture({}, { levelPct: 0 }) }),
      CONTEXT
    )
  ).toBe(false);
});
