import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { createController } from '../../dev/samples/sampleMachines';
import { createProgramsFixture, createSetFixture } from '../support/fixtures';
import {
  advanceTime,
  launchApp,
  openFileWithApp,
  pressControl,
  pressControlTwice,
  renderApp,
  waitForText,
} from '../support/renderApp';
import { createIncomingFile, createPhone } from '../support/testPhone';

const HOTEL_BYTES = readFileSync('test/fixtures/hotel.washset');

test('a picked file imports as a new set with source "imported"', async () => {
  const phone = await renderApp();
  phone.services.files.pickFile.mockResolvedValue(createIncomingFile(HOTEL_BYTES));

  await pressControl('Import a file', 'Import as new');

  expect(await phone.readStoredSets()).toMatchObject([
    { name: 'Harbor View Hotel', source: 'imported', programs: { length: 3 } },
  ]);
});

test('a double tap on Import as new imports once', async () => {
  const phone = await renderApp();
  await openFileWithApp(phone, createIncomingFile(HOTEL_BYTES));

  await pressControlTwice('Import as new');

  expect(await phone.readStoredSets()).toHaveLength(1);
});

test('a file delivered before navigation is ready is previewed once', async () => {
  const phone = await createPhone();
  phone.services.files.subscribeToOpenedFiles.mockImplementation(listener => {
    listener(createIncomingFile(HOTEL_BYTES));
    return () => {};
  });

  await launchApp(phone);
  await pressControl('Cancel');

  expect(screen.getByText('No program sets yet')).toBeVisible();
});

test('a duplicate delivery gives one preview', async () => {
  const phone = await renderApp();
  await openFileWithApp(phone, createIncomingFile(HOTEL_BYTES));
  await openFileWithApp(phone, createIncomingFile(HOTEL_BYTES));

  await pressControl('Cancel');

  expect(screen.getByText('No program sets yet')).toBeVisible();
});

test('a duplicate delivery is not read again', async () => {
  const phone = await renderApp();
  const file = createIncomingFile(HOTEL_BYTES);
  await openFileWithApp(phone, file);

  await openFileWithApp(phone, file);

  expect(file.readBytes).toHaveBeenCalledTimes(1);
});

test('the same file opened again after Cancel gives a new preview', async () => {
  const phone = await renderApp();
  await openFileWithApp(phone, createIncomingFile(HOTEL_BYTES));
  await pressControl('Cancel');

  await openFileWithApp(phone, createIncomingFile(HOTEL_BYTES));

  expect(screen.getByText('Import as new')).toBeVisible();
});

test('two files are previewed one after the other', async () => {
  const phone = await renderApp();
  await openFileWithApp(phone, createIncomingFile(HOTEL_BYTES, 'content://mail/1'));
  await openFileWithApp(phone, createIncomingFile(HOTEL_BYTES, 'content://mail/2'));

  await pressControl('Import as new', 'Import as new');

  expect(await phone.readStoredSets()).toMatchObject([
    { name: 'Harbor View Hotel (2)' },
    { name: 'Harbor View Hotel' },
  ]);
});

test.each([
  ['the wizard', ['Hotel', 'New program'], 'Close'],
  ['a transfer', ['Connect', 'Washer 1', 'Read memory', 'Into a new set'], 'Done'],
])(
  'a file opened during %s waits until that ends',
  async (_description, startControls, endControl) => {
    const phone = await renderApp({
      sets: [createSetFixture()],
      controllers: [createController('SP-60', createProgramsFixture(30))],
    });
    await pressControl(...startControls);

    await openFileWithApp(phone, createIncomingFile(HOTEL_BYTES));
    expect(screen.queryByText('Import as new')).toBeNull();

    await pressControl(endControl);
    expect(await waitForText('Import as new')).toBeVisible();
  }
);

test.each([
  ['a truncated file', createIncomingFile(HOTEL_BYTES.subarray(0, 900))],
  [
    'an unreadable file',
    { uri: 'content://mail/1', readBytes: () => Promise.reject(new Error('ENOENT')) },
  ],
])('%s is refused with storage unchanged', async (_description, file) => {
  const phone = await renderApp();

  await openFileWithApp(phone, file);

  expect(screen.getByText("This file can't be imported")).toBeVisible();
  expect(phone.memoryStorage.values.size).toBe(0);
});

test('a file opened while connecting keeps its preview above the Machine page', async () => {
  const phone = await renderApp();
  await pressControl('Connect', 'Washer 1');
  await openFileWithApp(phone, createIncomingFile(HOTEL_BYTES));
  await advanceTime(1000);

  await pressControl('Import as new', 'Back');

  expect(screen.getByText('Write set')).toBeVisible();
});

test('an oversized file is refused after one byte more than the limit', async () => {
  const phone = await renderApp();
  const file = createIncomingFile(new Uint8Array(5_000_000));

  await openFileWithApp(phone, file);

  expect(file.readBytes).toHaveBeenCalledWith(2_097_153);
  expect(screen.getByText(/2 MB/)).toBeVisible();
});

test('a share that stays pending does not block the next', async () => {
  const { services } = await renderApp({ sets: [createSetFixture()] });
  services.files.shareFile.mockReturnValue(new Promise(() => {}));

  await pressControl('Hotel', 'Share', 'Share set file', 'Share', 'Share set file');

  expect(services.files.shareFile).toHaveBeenCalledTimes(2);
});

test('a failed share is reported', async () => {
  const { services } = await renderApp({ sets: [createSetFixture()] });
  services.files.shareFile.mockRejectedValue(new Error('ENOSPC'));

  await pressControl('Actions for Hotel', 'Share set file');

  expect(screen.getByText(/^Couldn’t share the file/)).toBeOnTheScreen();
});
