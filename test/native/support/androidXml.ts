import fs from 'node:fs';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import type { Document, Element } from '@xmldom/xmldom';

export function readXml(filePath: string) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(fs.readFileSync(filePath, 'utf8').trim(), 'text/xml');
}

export function readManifest(sourceSet: 'main' | 'debug' | 'release') {
  return readXml(`android/app/src/${sourceSet}/AndroidManifest.xml`);
}

export function findElements(parent: Document | Element, tagName: string) {
  return [...parent.getElementsByTagName(tagName)];
}

export function getAttributeValues(parent: Document | Element, tagName: string, attribute: string) {
  return findElements(parent, tagName).flatMap(element => element.getAttribute(attribute) ?? []);
}

/** Names have no "android.permission." prefix. */
export function getPermissions(manifest: Document) {
  return ['uses-permission', 'uses-permission-sdk-23']
    .flatMap(tagName => findElements(manifest, tagName))
    .map(element => ({
      name: element.getAttribute('android:name')?.replace('android.permission.', ''),
      tagName: element.tagName,
      maxSdkVersion: Number(element.getAttribute('android:maxSdkVersion') ?? Infinity),
      flags: element.getAttribute('android:usesPermissionFlags'),
      mergeRule: element.getAttribute('tools:node'),
    }));
}
