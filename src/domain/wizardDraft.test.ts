import {
  createProgramFixture,
  createProgramsFixture,
  createSetFixture,
} from '../../test/support/fixtures';
import { installVirtualClock } from '../../test/support/virtualClock';
import { SetFullError, swapSlots, updateProgram } from './editing/editPrograms';
import { applyDraft, createEditDraft, createNewProgramDraft } from './wizardDraft';

installVirtualClock();

function createSetWithEditDraft() {
  const set = createSetFixture({ programs: createProgramsFixture(1) });
  return { set, draft: { ...createEditDraft(set.programs[0], 0, 'review'), name: 'Edited' } };
}

test('a new program takes the slot that it was started in', () => {
  const set = createSetFixture();

  expect(applyDraft(set, createNewProgramDraft(set.id, 7)).programs).toMatchObject([
    { slot: 7, name: 'Program 7', valid: true },
  ]);
});

test('a new program never overwrites a slot that was filled meanwhile', () => {
  const set = createSetFixture({ programs: [createProgramFixture({ name: 'Towels' })] });

  expect(applyDraft(set, createNewProgramDraft(set.id, 1)).programs).toMatchObject([
    { slot: 1, name: 'Towels' },
    { slot: 2 },
  ]);
});

test('a new program is refused if the set filled up meanwhile', () => {
  const set = createSetFixture({ programs: createProgramsFixture(30) });

  expect(() => applyDraft(set, createNewProgramDraft(set.id, 30))).toThrow(SetFullError);
});

test('an edit follows its program to the slot that it was moved to', () => {
  const { set, draft } = createSetWithEditDraft();

  expect(applyDraft(swapSlots(set, 1, 5), draft).programs).toMatchObject([
    { slot: 5, name: 'Edited', id: set.programs[0].id },
  ]);
});

test('an edit is saved beside its program if that was edited meanwhile', () => {
  const { set, draft } = createSetWithEditDraft();
  jest.advanceTimersByTime(1000);
  const editedSet = updateProgram(set, set.programs[0].id, () => ({ name: 'Newer' }));

  expect(applyDraft(editedSet, draft).programs).toMatchObject([
    { name: 'Newer' },
    { name: 'Edited' },
  ]);
});
