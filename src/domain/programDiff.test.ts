import { createBathsFixture, createSeriesDosing } from '../../test/support/fixtures';
import type { Bath } from './bath';
import { diffPrograms } from './programDiff';

function diffBaths(oldBaths: Partial<Bath>[], newBaths: Partial<Bath>[], enteredBaths = newBaths) {
  return diffPrograms(
    {
      oldProgram: { name: 'Towels', baths: createBathsFixture(...oldBaths), isComplete: true },
      newProgram: { name: 'Towels', baths: createBathsFixture(...newBaths), isComplete: true },
      enteredBaths: createBathsFixture(...enteredBaths),
    },
    { unitSystem: 'metric', channelAssignments: [] }
  );
}

test('reports a changed field with its bath', () => {
  expect(diffBaths([{ tempC: 60 }], [{ tempC: 71 }])).toEqual([
    { label: 'Wash, temperature', oldValue: '60 °C', newValue: '71 °C' },
  ]);
});

test('reports a changed dosing time by channel', () => {
  expect(
    diffBaths([{ dosing: createSeriesDosing([3], 20) }], [{ dosing: createSeriesDosing([3], 15) }])
  ).toEqual([{ label: 'Wash, channel 3', oldValue: '20 s', newValue: '15 s' }]);
});

test('reports a changed firing order', () => {
  expect(
    diffBaths([{ dosing: createSeriesDosing([1, 2]) }], [{ dosing: createSeriesDosing([2, 1]) }])
  ).toEqual([
    { label: 'Wash, chemical dosing', oldValue: 'Series · 1, 2', newValue: 'Series · 2, 1' },
  ]);
});

test('does not report an entered value that rounds to the stored one', () => {
  expect(diffBaths([{ rpmWash: 40 }], [{ rpmWash: 40 }], [{ rpmWash: 41 }])).toEqual([]);
});

test('shows the entered value, not the rounded one', () => {
  expect(diffBaths([{ rpmWash: 40 }], [{ rpmWash: 45 }], [{ rpmWash: 42 }])).toMatchObject([
    { newValue: '42 rpm' },
  ]);
});

test('reports an inserted bath without changes to the baths after it', () => {
  expect(diffBaths([{ name: 'Wash' }], [{ name: 'Flush', tempC: 0 }, { name: 'Wash' }])).toEqual([
    { label: 'Bath 1', oldValue: null, newValue: 'Flush' },
  ]);
});

test('reports a removed bath', () => {
  expect(diffBaths([{ name: 'Wash' }, { name: 'Rinse' }], [{ name: 'Wash' }])).toEqual([
    { label: 'Bath 2', oldValue: 'Rinse', newValue: null },
  ]);
});

test('compares the fields of a renamed bath', () => {
  expect(diffBaths([{ name: 'Wash', durationMin: 5 }], [{ name: 'Soak', durationMin: 9 }])).toEqual(
    [
      { label: 'Bath 1 name', oldValue: 'Wash', newValue: 'Soak' },
      { label: 'Soak, bath time', oldValue: '5 min', newValue: '9 min' },
    ]
  );
});
