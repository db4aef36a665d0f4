import fs from 'node:fs';
import { dependencies } from '../../package.json';
import {
  findElements,
  getAttributeValues,
  getPermissions,
  readManifest,
  readXml,
} from './support/androidXml';

const MANIFEST_PATH_OVERRIDES = {
  'react-native': 'ReactAndroid/src/main/AndroidManifest.xml',
  // Its build.gradle selects this file. The AndroidManifest.xml beside it is unused.
  'react-native-ble-plx': 'android/src/main/AndroidManifestNew.xml',
};

const libraryManifests = Object.keys(dependencies)
  .map(
    name =>
      `node_modules/${name}/${
        MANIFEST_PATH_OVERRIDES[name] ?? 'android/src/main/AndroidManifest.xml'
      }`
  )
  .filter(manifestPath => fs.existsSync(manifestPath))
  .map(readXml);

function mergePermissionNames(buildType, apiLevel) {
  const permissions = [readManifest(buildType), readManifest('main'), ...libraryManifests].flatMap(
    getPermissions
  );
  const removedNames = permissions
    .filter(({ mergeRule }) => mergeRule === 'remove')
    .map(({ name }) => name);
  const names = permissions
    .filter(({ name, maxSdkVersion }) => apiLevel <= maxSdkVersion && !removedNames.includes(name))
    .map(({ name }) => name);
  return [...new Set(names)].sort();
}

function findPermission(sourceSet, name) {
  return getPermissions(readManifest(sourceSet)).find(permission => permission.name === name);
}

describe('permissions, merged with the manifests of the installed libraries', () => {
  test('a release build at API level 31 has only Bluetooth and vibration', () => {
    expect(mergePermissionNames('release', 31)).toEqual([
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'VIBRATE',
    ]);
  });

  test('a release build at API level 30 adds legacy Bluetooth and location', () => {
    expect(mergePermissionNames('release', 30)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'VIBRATE',
    ]);
  });

  test('a debug build has INTERNET for Metro', () => {
    expect(mergePermissionNames('debug', 36)).toContain('INTERNET');
  });
});

describe('merge rules for Maven dependencies, whose manifests are not installed', () => {
  test.each(['INTERNET', 'ACCESS_NETWORK_STATE'])('a release build removes %s', name => {
    expect(findPermission('release', name).mergeRule).toBe('remove');
  });

  test.each(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'])(
    "%s replaces RxAndroidBle's declaration",
    name => {
      expect(findPermission('main', name)).toMatchObject({
        tagName: 'uses-permission-sdk-23',
        mergeRule: 'replace',
      });
    }
  );
});

test('BLUETOOTH_SCAN is neverForLocation', () => {
  expect(findPermission('main', 'BLUETOOTH_SCAN').flags).toBe('neverForLocation');
});

describe('backup', () => {
  const [application] = findElements(readManifest('main'), 'application');

  test('allowBackup is false', () => {
    expect(application.getAttribute('android:allowBackup')).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes every storage domain', tagName => {
    const resourcePath = application.getAttribute('android:dataExtractionRules').replace('@', '');
    const [rules] = findElements(readXml(`android/app/src/main/res/${resourcePath}.xml`), tagName);

    expect(getAttributeValues(rules, 'exclude', 'domain')).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  });
});
