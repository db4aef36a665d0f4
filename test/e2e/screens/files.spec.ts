import { readFileSync } from 'node:fs';
import { test } from '../support/fixtures';

const HOTEL_FILE = 'test/fixtures/hotel.washset';

function createFile(text: string) {
  return { name: 'set.washset', mimeType: 'application/octet-stream', buffer: Buffer.from(text) };
}

test('importing and sharing', async ({ app, page, checkScreen }) => {
  const hotelJson = readFileSync(HOTEL_FILE, 'utf8');
  await app.openApp();
  await app.openFile(createFile(hotelJson.slice(0, 900)));
  await checkScreen('files-01-refused', "This file can't be imported");
  await app.pressButton('OK');
  await app.openFile(HOTEL_FILE);
  await checkScreen('files-02-preview', '3 programs');
  await app.pressButton('Import as new');
  await app.openFile(
    createFile(
      hotelJson.replace('SP-60', 'HE-110').replace('"parallelSec": 10', '"parallelSec": 0')
    )
  );
  await checkScreen('files-03-preview-notices', /2 speeds will be limited/);
  await app.pressButton('Cancel', 'Share');
  await checkScreen('files-04-share', 'Share set file');
  // A font request that never completes holds the progress sheet open.
  await page.route('**/*.ttf', () => {});
  await app.pressText('Program sheets (PDF)');
  await checkScreen('files-05-pdf-progress', 'Creating the PDF');
});
