import { COMMON_CHANNEL_ASSIGNMENTS } from '@/domain/channelAssignment';
import { generateMaximumSet } from '../../dev/samples/generateSets';
import {
  createBathsFixture,
  createProgramFixture,
  createSeriesDosing,
  createSetFixture,
} from '../../test/support/fixtures';
import { createPhone } from '../../test/support/testPhone';
import { createRepositories } from './repositories';

const HOTEL = { ...createSetFixture({ name: 'Hotel' }), updatedAt: '2027-01-01T00:00:00.000Z' };
const SPA = { ...createSetFixture({ name: 'Spa' }), updatedAt: '2027-01-02T00:00:00.000Z' };

async function createRepository(initialSets = [HOTEL, SPA]) {
  const { services, memoryStorage } = await createPhone({ sets: initialSets });
  const { sets } = createRepositories(services.storage);
  const listNames = async () => (await sets.readIndex()).map(entry => entry.name);
  return { sets, listNames, storage: services.storage, values: memoryStorage.values };
}

test('the index lists the set updated last first', async () => {
  const { sets, listNames } = await createRepository();

  await sets.updateSet(HOTEL.id, set => set);

  expect(await listNames()).toEqual(['Hotel', 'Spa']);
});

test('a name clash appends " (2)"', async () => {
  const { sets } = await createRepository();

  expect((await sets.addSet(createSetFixture({ name: 'Hotel' }))).name).toBe('Hotel (2)');
});

test('two concurrent updates both survive', async () => {
  const { sets } = await createRepository();

  await Promise.all([
    sets.updateSet(HOTEL.id, set => ({ ...set, name: 'Inn' })),
    sets.updateSet(HOTEL.id, set => ({ ...set, siteNote: 'Basement' })),
  ]);

  expect(await sets.readSet(HOTEL.id)).toMatchObject({ name: 'Inn', siteNote: 'Basement' });
});

test('a set and the index are written in one call', async () => {
  const { sets, storage } = await createRepository();

  await sets.updateSet(HOTEL.id, set => set);

  expect(storage.calls.filter(call => call.isWrite)).toMatchObject([
    { keys: [`set:${HOTEL.id}`, 'setIndex'] },
  ]);
});

test('saving one set neither reads nor writes another', async () => {
  const { sets, storage } = await createRepository();

  await sets.updateSet(HOTEL.id, set => set);

  expect(storage.calls.flatMap(call => call.keys)).not.toContain(`set:${SPA.id}`);
});

test('assigning chemicals revalidates the programs', async () => {
  const set = createSetFixture({
    programs: [
      createProgramFixture({ baths: createBathsFixture({ dosing: createSeriesDosing([3, 4]) }) }),
    ],
  });
  const { sets } = await createRepository([set]);

  const savedSet = await sets.updateSet(set.id, storedSet => ({
    ...storedSet,
    channelAssignments: COMMON_CHANNEL_ASSIGNMENTS,
  }));

  expect([set.programs[0].valid, savedSet.programs[0].valid]).toEqual([true, false]);
});

test('an update that fails the schema is not stored', async () => {
  const { sets } = await createRepository();

  await expect(sets.updateSet(HOTEL.id, set => ({ ...set, name: '' }))).rejects.toThrow('name');

  expect(await sets.readSet(HOTEL.id)).toEqual(HOTEL);
});

test.each([
  ['lost', values => values.delete('setIndex')],
  ['corrupt', values => values.set('setIndex', '{"sch')],
])('a %s index is rebuilt from the keys', async (_description, damageIndex) => {
  const { values, listNames } = await createRepository();

  damageIndex(values);

  expect(await listNames()).toEqual(['Spa', 'Hotel']);
});

test('a rebuilt index keeps an entry for a corrupt set', async () => {
  const { values, listNames } = await createRepository();

  values.delete('setIndex');
  values.set(`set:${SPA.id}`, '{"sch');

  expect(await listNames()).toEqual(['Hotel', 'Unreadable set']);
});

test.each([
  ['corrupt JSON', '{"sch'],
  ['a later schemaVersion', JSON.stringify({ schemaVersion: 2, data: HOTEL })],
])('a set with %s is never overwritten', async (_description, storedText) => {
  const { sets, values } = await createRepository();
  values.set(`set:${HOTEL.id}`, storedText);

  await expect(sets.updateSet(HOTEL.id, () => HOTEL)).rejects.toThrow();

  expect(values.get(`set:${HOTEL.id}`)).toBe(storedText);
});

test('a deleted set leaves the index', async () => {
  const { sets, listNames } = await createRepository();

  await sets.deleteSet(SPA.id);

  expect(await listNames()).toEqual(['Hotel']);
});

test('a maximum set is stored in less than 1 MB', async () => {
  const set = createSetFixture(generateMaximumSet(1));
  const { values } = await createRepository([set]);

  expect(Buffer.byteLength(values.get(`set:${set.id}`)!)).toBeLessThan(1_000_000);
});

test('an update with a program that fails the schema is rejected', async () => {
  const set = createSetFixture({ programs: [createProgramFixture()] });
  const { sets } = await createRepository([set]);
  const programs = [{ ...set.programs[0], baths: [] }];

  await expect(sets.updateSet(set.id, () => ({ ...set, programs }))).rejects.toThrow('baths');
});
