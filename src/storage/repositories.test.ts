import storedValues from '../../test/fixtures/storage-v1.json';
import { MemoryStorage } from '../../test/support/MemoryStorage';
import { createRepositories } from './repositories';

const [LOG] = storedValues.transferLogs.data;
const [SNAPSHOT] = storedValues.snapshots.data;

async function openStoredValues() {
  const storage = new MemoryStorage();
  Object.entries(storedValues).forEach(([key, value]) =>
    storage.values.set(key, JSON.stringify(value))
  );
  return createRepositories(storage);
}

describe('storage of schemaVersion 1', () => {
  test.each(['devices', 'logs', 'snapshots', 'drafts', 'settings'])(
    'opens its %s whole',
    async name => {
      const repository = (await openStoredValues())[name];

      expect(await repository.readValue()).toEqual(storedValues[repository.key].data);
    }
  );

  test('opens its set whole', async () => {
    const { sets } = await openStoredValues();
    const [{ id }] = await sets.readIndex();

    expect(await sets.readSet(id)).toEqual(storedValues[`set:${id}`].data);
  });
});

test('the log keeps the latest 500 transfers', async () => {
  const { logs } = await openStoredValues();
  await logs.replaceValue(Array(500).fill(LOG));

  await logs.saveLog({ ...LOG, id: '99999999-9999-4999-8999-999999999999' });

  expect(await logs.readValue()).toMatchObject({
    length: 500,
    0: { id: '99999999-9999-4999-8999-999999999999' },
  });
});

test('snapshots keep the last reading of each of the two latest visits', async () => {
  const { snapshots } = createRepositories(new MemoryStorage());

  for (const [day, programsRun] of [
    [1, 100],
    [5, 200],
    [5, 201],
    [9, 300],
    [9, 301],
  ]) {
    await snapshots.saveSnapshot({
      ...SNAPSHOT,
      readAt: new Date(2027, 0, day, 12).toISOString(),
      programsRun,
    });
  }

  expect(await snapshots.readValue()).toMatchObject([{ programsRun: 301 }, { programsRun: 201 }]);
});

test('a visit without a model keeps the device’s label and last model', async () => {
  const { devices } = await openStoredValues();

  await devices.recordVisit({ id: 'C4:7F:51:0A:7F:31', name: 'Washer 1', lastModelCode: null });

  expect(await devices.readValue()).toMatchObject([
    { label: 'By the door', lastModelCode: 'SP-60' },
  ]);
});
