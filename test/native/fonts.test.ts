import fs from 'node:fs';
import path from 'node:path';
import fontkit from '@pdf-lib/fontkit';
import { FONT_FAMILIES } from '@/theme/tokens';
import { readCode, readPlist } from './support/projectFiles';
import { getBuildPhasePaths } from './support/xcodeProject';

const fontFamilies = Object.values(FONT_FAMILIES);

describe.each(fontFamilies)('%s', fontFamily => {
  const fontPath = path.join('assets/fonts', `${fontFamily}.ttf`);

  test('is the PostScript name of its file, by which iOS resolves it', () => {
    const font = fontkit.create(new Uint8Array(fs.readFileSync(fontPath)));

    expect(font.postscriptName).toBe(fontFamily);
  });

  test('is a resource of the Xcode target', () => {
    expect(getBuildPhasePaths('Resources')).toContain(fontPath);
  });

  test('is in the fonts directory of the Android assets', () => {
    const [, assetDirectory] = readCode('android/app/build.gradle').match(/assets\.srcDir "(.+?)"/);

    expect(fs.readdirSync(path.join('android/app', assetDirectory, 'fonts'))).toContain(
      `${fontFamily}.ttf`
    );
  });
});

test('UIAppFonts lists the text fonts and the font that the Ionicons pod bundles', () => {
  expect(readPlist('ios/Washwright/Info.plist').UIAppFonts).toEqual([
    ...fontFamilies.map(fontFamily => `${fontFamily}.ttf`),
    ...fs.readdirSync('node_modules/@react-native-vector-icons/ionicons/fonts'),
  ]);
});
