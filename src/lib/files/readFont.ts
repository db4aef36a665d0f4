import { MainBundlePath, readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';
import type { FontFamily } from '@/theme/tokens';

export async function readFont(fontFamily: FontFamily): Promise<Uint8Array> {
  const base64 =
    Platform.OS === 'android'
      ? await readFileAssets(`fonts/${fontFamily}.ttf`, 'base64')
      : await readFile(`${MainBundlePath}/${fontFamily}.ttf`, 'base64');
  return fromBase64(base64);
}
