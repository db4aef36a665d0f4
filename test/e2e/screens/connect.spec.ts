import { test } from '../support/fixtures';

const SCAN_ERRORS = [
  ['permission-denied', 'Permission denied', 'Bluetooth permission needed'],
  ['bluetooth-off', 'Bluetooth off', 'Bluetooth is off'],
  ['location-off', 'Location off (Android 11)', 'Location is off'],
  ['unsupported', 'No Bluetooth LE', 'This phone can’t connect'],
  ['none-found', 'No adapters in range', 'No adapters found'],
];

const CONNECTION_STATES = [
  ['connecting', 'Slow to connect', 'Connecting to Washer 1'],
  ['failed', 'Connection fails (GATT 133)', 'Couldn’t connect'],
  ['pairing-declined', 'Pairing declined', 'Pairing didn’t finish'],
  ['stale-pairing', 'Stale pairing (iOS)', 'The pairing is out of date'],
  ['handshake-failed', 'Handshake fails', 'Not a supported controller'],
];

test('the search and its errors', async ({ app, checkScreen }) => {
  await app.openApp('sample-history');
  for (const [name, panelLabel, expectedText] of SCAN_ERRORS) {
    await app.pressPanelControl(panelLabel);
    await app.pressButton('Connect');
    await checkScreen(`connect-${name}`, expectedText);
    await app.pressButton('Close');
    await app.pressPanelControl(panelLabel);
  }
  await app.pressButton('Connect');
  await checkScreen('connect-scanning', '3 found');
});

test('connecting and its errors', async ({ app, checkScreen }) => {
  await app.openApp();
  for (const [name, panelLabel, expectedText] of CONNECTION_STATES) {
    await app.pressPanelControl(panelLabel);
    await app.pressButton('Connect', /^Washer 1 /);
    await checkScreen(`connect-${name}`, expectedText);
    await app.pressButton('Close');
    await app.pressPanelControl(panelLabel);
  }
});
