import { SET_FILE_MIME_TYPE } from '@/domain/setFile/setFileFormat';
import { findElements, getAttributeValues, readManifest } from './support/androidXml';
import { matchesIntent } from './support/intentFilter';
import { readCode } from './support/projectFiles';

const VIEW = 'android.intent.action.VIEW';
const SEND = 'android.intent.action.SEND';
const OPAQUE_URI = 'content://com.whatsapp.provider.media/item/5f1c0a52-7d1e';
const DOWNLOAD_URI =
  'content://com.android.externalstorage.documents/document/primary%3ADownload%2F';

const manifest = readManifest('main');

function resolvesIntent(intent, apiLevel = 24) {
  return findElements(manifest, 'intent-filter').some(filter =>
    matchesIntent(filter, intent, apiLevel)
  );
}

describe('intent filters', () => {
  test.each([SET_FILE_MIME_TYPE, 'application/octet-stream', 'application/json', undefined])(
    'match VIEW of an opaque content URI with type %s',
    type => {
      expect(resolvesIntent({ action: VIEW, uri: OPAQUE_URI, type })).toBe(true);
    }
  );

  test.each(['Hotel.washset', 'St.%20Mary.washset', 'Backup%209.1.2027.washset'])(
    'match VIEW of %s with an unrelated type',
    fileName => {
      expect(
        resolvesIntent({ action: VIEW, uri: DOWNLOAD_URI + fileName, type: 'text/plain' })
      ).toBe(true);
    }
  );

  test('match any count of dots in the path from API level 31', () => {
    const uri = `${DOWNLOAD_URI}a.b.c.d.e.f.washset`;

    expect(resolvesIntent({ action: VIEW, uri, type: 'text/plain' }, 31)).toBe(true);
  });

  test.each([SET_FILE_MIME_TYPE, 'application/octet-stream', 'application/json'])(
    'match SEND with type %s',
    type => {
      expect(resolvesIntent({ action: SEND, type })).toBe(true);
    }
  );

  test.each([
    { action: VIEW, uri: OPAQUE_URI, type: 'image/jpeg' },
    { action: VIEW, uri: `${DOWNLOAD_URI}Hotel.washset.pdf`, type: 'application/pdf' },
    { action: VIEW, uri: 'https://example.com/Hotel.washset' },
    { action: SEND, type: 'text/plain' },
  ])('do not match %j', intent => {
    expect(resolvesIntent(intent, 36)).toBe(false);
  });
});

test('queries lists each action that the app passes to Linking.sendIntent', () => {
  const sentActions = readCode('src/lib/bluetoothAccess.ts').match(/(?<=sendIntent\(')[^']+/g);
  const [queries] = findElements(manifest, 'queries');

  expect(getAttributeValues(queries, 'action', 'android:name').sort()).toEqual(sentActions.sort());
});

test('MainActivity is singleTask, so an opened file reaches the running instance', () => {
  expect(getAttributeValues(manifest, 'activity', 'android:launchMode')).toEqual(['singleTask']);
});

describe('MainActivity source', () => {
  const code = readCode('android/app/src/main/java/com/washwright/app/MainActivity.kt');

  test('clears the URI of a redelivered intent before super.onCreate', () => {
    expect(code).toMatch(
      /LAUNCHED_FROM_HISTORY.*savedInstanceState != null\) \{ intent\.data = null.*super\.onCreate/
    );
  });

  test.each(['onCreate', 'onNewIntent'])('converts SEND to VIEW before super.%s', methodName => {
    expect(code).toMatch(
      new RegExp(`fun ${methodName}.*convertSendToView\\(intent\\).*super\\.${methodName}`)
    );
  });

  test('stores a new intent for getInitialURL', () => {
    expect(code).toMatch(/fun onNewIntent.*setIntent\(intent\)/);
  });
});
