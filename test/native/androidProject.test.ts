import path from 'node:path';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { findElements, getAttributeValues, readManifest, readXml } from './support/androidXml';
import { listFiles, readCode, readText } from './support/projectFiles';

const buildScript = readCode('android/app/build.gradle');
const gradleProperties = readText('android/gradle.properties');
const mainActivity = readCode('android/app/src/main/java/com/washwright/app/MainActivity.kt');

/** Returns references such as "@color/accent". */
function getDefinedResources(filePath) {
  const [resourceType] = path.basename(path.dirname(filePath)).split('-');
  return resourceType === 'values'
    ? findElements(readXml(filePath), '*').map(
        element => `@${element.tagName}/${element.getAttribute('name')}`
      )
    : [`@${resourceType}/${path.parse(filePath).name}`];
}

test('every resource reference in the XML files resolves', () => {
  const definedResources = listFiles('android/app/src/main/res').flatMap(getDefinedResources);
  const references = listFiles('android/app/src')
    .filter(filePath => filePath.endsWith('.xml'))
    // AppCompat defines the abc_ resources.
    .flatMap(
      filePath =>
        readXml(filePath)
          .toString()
          .match(/@\w+\/(?!abc_)\w+/g) ?? []
    );

  expect(references).toContain('@mipmap/ic_launcher');
  expect(references.filter(reference => !definedResources.includes(reference))).toEqual([]);
});

test('applicationId is com.washwright.app', () => {
  expect(buildScript).toContain('applicationId "com.washwright.app"');
});

test('versionName equals the package version', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});

test('MainActivity starts the component that app.json names', () => {
  expect(mainActivity).toContain(`getMainComponentName(): String = "${appName}"`);
});

test('MainActivity sets the react-native-screens fragment factory before super.onCreate', () => {
  expect(mainActivity).toMatch(/fragmentFactory = RNScreensFragmentFactory\(\).*super\.onCreate/);
});

test('predictive back is disabled, so Back reaches BackHandler', () => {
  expect(
    getAttributeValues(readManifest('main'), 'application', 'android:enableOnBackInvokedCallback')
  ).toEqual(['false']);
});

test('edge-to-edge is enabled at every API level', () => {
  expect(gradleProperties).toMatch(/^edgeToEdgeEnabled=true$/m);
});

test('a release build bundles index.js', () => {
  expect(buildScript).toContain('entryFile = file("../../index.js")');
});

test('the debug entry defaults to index', () => {
  expect(gradleProperties).toMatch(/^WASHWRIGHT_DEBUG_ENTRY=index$/m);
});

test('the release signing config is the only one assigned', () => {
  expect(buildScript.match(/signingConfig [^}]+/g)).toEqual([
    'signingConfig = signingConfigs.findByName("release") ',
  ]);
});

test('the Gradle files contain no password', () => {
  expect(buildScript).not.toMatch(/Password[ =]+["']/);
  expect(gradleProperties).not.toMatch(/password/i);
});
