import fs from 'node:fs';
import path from 'node:path';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { listFiles, readCode, readPlist, readText } from './support/projectFiles';
import { getBuildPhasePaths, getBuildSettings, xcodeProject } from './support/xcodeProject';

const CATALOG_DIRECTORY = 'ios/Washwright/Images.xcassets';
const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g;

const infoPlist = readPlist('ios/Washwright/Info.plist');

describe('project.pbxproj', () => {
  const { objects, rootObject } = xcodeProject;

  test('references exactly the objects that it defines', () => {
    const referencedIds = JSON.stringify([rootObject, Object.values(objects)]).match(
      OBJECT_ID_PATTERN
    );

    expect(new Set(referencedIds)).toEqual(new Set(Object.keys(objects)));
  });

  test('defines every target that the scheme references', () => {
    const scheme = readText('ios/Washwright.xcodeproj/xcshareddata/xcschemes/Washwright.xcscheme');

    expect([...new Set(scheme.match(OBJECT_ID_PATTERN))]).toEqual(objects[rootObject].targets);
  });

  test('compiles exactly the Swift files on disk', () => {
    const swiftPaths = listFiles('ios/Washwright').filter(filePath => filePath.endsWith('.swift'));

    expect(getBuildPhasePaths('Sources').sort()).toEqual(swiftPaths.sort());
  });

  test('copies only resources that exist', () => {
    expect(getBuildPhasePaths('Resources').filter(filePath => !fs.existsSync(filePath))).toEqual(
      []
    );
  });

  test.each(['PrivacyInfo.xcprivacy', 'Images.xcassets'])('copies %s', fileName => {
    expect(getBuildPhasePaths('Resources')).toContain(path.join('ios/Washwright', fileName));
  });

  test.each(['Debug', 'Release'])('%s has the bundle identifier and package version', name => {
    expect(getBuildSettings(name)).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: 'com.washwright.app',
      MARKETING_VERSION: version,
    });
  });

  test('Release bundles index.js', () => {
    expect(getBuildSettings('Release').ENTRY_FILE).toBe('index.js');
  });

  test('Debug takes its entry from WASHWRIGHT_DEBUG_ENTRY, which defaults to index', () => {
    expect(infoPlist.WashwrightDebugEntry).toBe('$(WASHWRIGHT_DEBUG_ENTRY)');
    expect(getBuildSettings('Debug')).toMatchObject({
      ENTRY_FILE: '$(WASHWRIGHT_DEBUG_ENTRY).js',
      WASHWRIGHT_DEBUG_ENTRY: 'index',
    });
  });
});

describe('asset catalog', () => {
  test('contains the colour and image that the launch screen names', () => {
    const { UIColorName, UIImageName } = infoPlist.UILaunchScreen;

    expect(fs.readdirSync(CATALOG_DIRECTORY)).toEqual(
      expect.arrayContaining([`${UIColorName}.colorset`, `${UIImageName}.imageset`])
    );
  });

  test.each(['AppIcon.appiconset', 'LaunchMark.imageset'])(
    '%s lists exactly its PNG files',
    name => {
      const { images } = JSON.parse(readText(`${CATALOG_DIRECTORY}/${name}/Contents.json`));
      const pngNames = fs
        .readdirSync(`${CATALOG_DIRECTORY}/${name}`)
        .filter(fileName => fileName.endsWith('.png'));

      expect(images.map(image => image.filename)).toEqual(pngNames);
    }
  );

  test('the app icon has no alpha channel, which the App Store rejects', () => {
    const PNG_COLOR_TYPE_OFFSET = 25;
    const PNG_COLOR_TYPE_RGB = 2;
    const png = fs.readFileSync(`${CATALOG_DIRECTORY}/AppIcon.appiconset/AppIcon.png`);

    expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });
});

describe('Swift source', () => {
  const appDelegate = readCode('ios/Washwright/AppDelegate.swift');
  const sceneDelegate = readCode('ios/Washwright/SceneDelegate.swift');

  test('starts the component that app.json names', () => {
    expect(appDelegate).toContain(`withModuleName: "${appName}"`);
  });

  test('passes the URL of a cold start in the launch options', () => {
    expect(sceneDelegate).toContain('initialURL: connectionOptions.urlContexts.first?.url');
    expect(appDelegate).toContain('launchOptions[.url] = initialURL');
  });

  test('passes the URLs of a warm start to RCTLinkingManager', () => {
    expect(sceneDelegate).toMatch(
      /openURLContexts [^{]+\{ forwardURLs\(.*RCTLinkingManager\.application/
    );
  });

  test.each(['applicationSupportDirectory', 'documentDirectory'])(
    'excludes %s from backup',
    name => {
      expect(appDelegate).toContain(`excludeFromBackup(.${name})`);
    }
  );
});
