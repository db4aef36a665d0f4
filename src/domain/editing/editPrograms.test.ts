import {
  createProgramFixture,
  createProgramsFixture,
  createSetFixture,
} from '../../../test/support/fixtures';
import type { ProgramSet } from '../programSet';
import { addPrograms, moveSlot, SetFullError, swapSlots } from './editPrograms';

function listSlots(set: ProgramSet) {
  return set.programs.map(program => `${program.slot}: ${program.name}`);
}

test('addPrograms fills the first free slots', () => {
  const set = createSetFixture({ programs: [createProgramFixture({ slot: 2 })] });

  const newSet = addPrograms(set, [
    createProgramFixture({ name: 'A' }),
    createProgramFixture({ name: 'B' }),
  ]);

  expect(listSlots(newSet)).toEqual(['1: A', '2: Program 2', '3: B']);
});

test('addPrograms gives a duplicate its own id', () => {
  const set = createSetFixture({ programs: createProgramsFixture(1) });

  const [original, duplicate] = addPrograms(set, set.programs).programs;

  expect(duplicate.id).not.toBe(original.id);
});

test('addPrograms accepts the 30th program', () => {
  expect(
    addPrograms(createSetFixture({ programs: createProgramsFixture(29) }), createProgramsFixture(1))
      .programs
  ).toHaveLength(30);
});

test('addPrograms refuses the 31st program', () => {
  expect(() =>
    addPrograms(createSetFixture({ programs: createProgramsFixture(30) }), createProgramsFixture(1))
  ).toThrow(SetFullError);
});

test('moveSlot shifts the slots in between', () => {
  expect(
    listSlots(moveSlot(createSetFixture({ programs: createProgramsFixture(3) }), 3, 1))
  ).toEqual(['1: Program 3', '2: Program 1', '3: Program 2']);
});

test('swapSlots leaves the slots in between', () => {
  expect(
    listSlots(swapSlots(createSetFixture({ programs: createProgramsFixture(3) }), 3, 1))
  ).toEqual(['1: Program 3', '2: Program 2', '3: Program 1']);
});
