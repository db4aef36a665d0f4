import { createNewProgramDraft } from '@/domain/wizardDraft';
import { createWizardStore } from './wizard.store';

function createStoreAtReview() {
  return createWizardStore({ ...createNewProgramDraft('set-id', 1), step: 'review' }, false);
}

test('Add bath starts "Bath 2" on the first page', () => {
  const { getState } = createStoreAtReview();

  getState().addBath();

  expect(getState().draft).toMatchObject({
    step: 'fill',
    bathIndex: 1,
    baths: [{}, { name: 'Bath 2' }],
  });
});

test('a double tap on Add bath adds one bath', () => {
  const { getState } = createStoreAtReview();

  getState().addBath();
  getState().addBath();

  expect(getState().draft.baths).toHaveLength(2);
});

test('Back directly after Add bath removes the new bath', () => {
  const { getState } = createStoreAtReview();
  getState().addBath();

  getState().goToPreviousStep();

  expect(getState().draft).toMatchObject({ step: 'review', baths: { length: 1 } });
});

test('Back keeps a new bath that was edited', () => {
  const { getState } = createStoreAtReview();
  getState().addBath();
  getState().updateCurrentBath({ fillType: 'hot' });

  getState().goToPreviousStep();

  expect(getState().draft).toMatchObject({ bathIndex: 0, baths: { length: 2 } });
});
