import {
  createBathsFixture,
  createProgramFixture,
  createSeriesDosing,
  createSetFixture,
  createSpin,
} from '../../../test/support/fixtures';
import type { ChemicalType } from '../channelAssignment';
import { getEnabledChannels } from '../dosing';
import { adaptProgram, matchChannels } from './copyProgram';

const PROGRAM = createProgramFixture({
  baths: createBathsFixture({ dosing: createSeriesDosing([2, 1]), ...createSpin(900) }),
});

function createAssignment(
  channel: number,
  chemicalType: ChemicalType,
  name = `Product ${channel}`
) {
  return { channel, chemicalType, name, flowRateMlPerMin: null };
}

function listTargets(sourceAssignments, targetAssignments) {
  return matchChannels(PROGRAM, { sourceAssignments, targetAssignments }).map(
    match => match.target
  );
}

test('matches channels by chemical type', () => {
  expect(
    listTargets(
      [createAssignment(1, 'detergent'), createAssignment(2, 'alkali')],
      [createAssignment(7, 'detergent'), createAssignment(1, 'alkali')]
    )
  ).toEqual([7, 1]);
});

test('never matches a channel by its number alone', () => {
  expect(listTargets([createAssignment(1, 'detergent')], [createAssignment(1, 'sour')])).toEqual([
    'undecided',
    'undecided',
  ]);
});

test('leaves the choice between two channels of one type to the user', () => {
  expect(
    listTargets(
      [createAssignment(1, 'detergent')],
      [createAssignment(5, 'detergent'), createAssignment(6, 'detergent')]
    )[0]
  ).toBe('undecided');
});

test('matches the type "other" only by product name', () => {
  expect(
    listTargets(
      [createAssignment(1, 'other'), createAssignment(2, 'other', 'Enzyme')],
      [createAssignment(8, 'other', 'Enzyme')]
    )
  ).toEqual(['undecided', 8]);
});

test('never matches two channels to one', () => {
  expect(
    listTargets(
      [createAssignment(1, 'detergent'), createAssignment(2, 'detergent')],
      [createAssignment(5, 'detergent')]
    )
  ).toEqual([5, 'undecided']);
});

test('adaptProgram moves the doses and keeps their order', () => {
  const { content } = adaptProgram(PROGRAM, createSetFixture(), [
    { sourceChannel: 1, target: 5 },
    { sourceChannel: 2, target: 6 },
  ]);

  expect(getEnabledChannels(content.baths[0].dosing)).toEqual([6, 5]);
});

test('adaptProgram clamps speeds to the target model', () => {
  const { content } = adaptProgram(PROGRAM, createSetFixture({ modelCode: 'HE-110' }), []);

  expect(content.baths[0].spinRpm).toBe(400);
});

test('adaptProgram drops an omitted dose', () => {
  const { content } = adaptProgram(PROGRAM, createSetFixture(), [
    { sourceChannel: 1, target: 5 },
    { sourceChannel: 2, target: 'omitted' },
  ]);

  expect(getEnabledChannels(content.baths[0].dosing)).toEqual([5]);
});
