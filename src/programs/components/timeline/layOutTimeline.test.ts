import { createBathsFixture, createSeriesDosing } from '../../../../test/support/fixtures';
import { createTemperaturePath, layOutTimeline } from './layOutTimeline';

test('a single bath fills the width', () => {
  expect(layOutTimeline(createBathsFixture({}), 324).columns).toMatchObject([{ x: 0, width: 324 }]);
});

test('a 1 min bath beside a 60 min bath is wide enough for a badge', () => {
  const { columns } = layOutTimeline(
    createBathsFixture({ durationMin: 1 }, { durationMin: 60 }),
    256
  );

  expect(columns[0].width).toBeGreaterThanOrEqual(24);
});

test('a narrow column shows its first doses and counts the rest', () => {
  const baths = createBathsFixture(
    ...Array(12).fill({ dosing: createSeriesDosing([5, 1, 2, 3, 4]) })
  );

  expect(layOutTimeline(baths, 256).columns[0].badges.map(badge => badge.label)).toEqual([
    '5',
    '1',
    '+3',
  ]);
});

test('the temperature line breaks at a bath without heating', () => {
  const { columns } = layOutTimeline(createBathsFixture({}, {}, { tempC: 0 }, {}), 324);

  expect(createTemperaturePath(columns).match(/[ML]/g)).toEqual(['M', 'L', 'M']);
});
