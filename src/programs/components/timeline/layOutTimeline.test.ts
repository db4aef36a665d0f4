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

test('the badges of 12 baths with 8 doses each have distinct positions', () => {
  const baths = createBathsFixture(
    ...Array(12).fill({ dosing: createSeriesDosing([1, 2, 3, 4, 5, 6, 7, 8]) })
  );

  const badges = layOutTimeline(baths, 256).columns.flatMap(column => column.badges);

  expect(
    new Set(badges.map(({ x, y }) => `${Math.floor(x / 16)},${Math.floor(y / 16)}`)).size
  ).toBe(96);
});

test('the temperature line breaks at a bath without heating', () => {
  const { columns } = layOutTimeline(createBathsFixture({}, {}, { tempC: 0 }, {}), 324);

  expect(createTemperaturePath(columns).match(/[ML]/g)).toEqual(['M', 'L', 'M']);
});
