/** A model of Android's intent resolution, for the filter attributes that the manifest uses. */
import type { Element } from '@xmldom/xmldom';
import { getAttributeValues } from './androidXml';

type Intent = { action: string; uri?: string; type?: string };

function getDataValues(filter: Element, name: string) {
  return getAttributeValues(filter, 'data', `android:${name}`);
}

/** In a pathPattern, ".*\\." consumes up to the next dot and never backtracks. */
function matchesPathPattern(pattern: string, path: string) {
  return new RegExp(`^${pattern.replaceAll('.*\\\\.', '[^.]*\\.')}$`).test(path);
}

function matchesType(filter: Element, type?: string) {
  const types = getDataValues(filter, 'mimeType');
  return type ? types.includes(type) || types.includes('*/*') : types.length === 0;
}

function matchesUri(filter: Element, uri: string | undefined, apiLevel: number) {
  const [, scheme = '', host = '', encodedPath = ''] = uri?.match(/^(\w+):\/\/([^/]*)(.*)$/) ?? [];
  const schemes = getDataValues(filter, 'scheme');
  if (schemes.length === 0) {
    return ['', 'content', 'file'].includes(scheme);
  }
  // Android ignores the path attributes of a filter that has no host.
  const hosts = getDataValues(filter, 'host');
  if (hosts.length === 0) {
    return schemes.includes(scheme);
  }
  return (
    schemes.includes(scheme) &&
    (hosts.includes('*') || hosts.includes(host)) &&
    matchesPath(filter, decodeURIComponent(encodedPath), apiLevel)
  );
}

function matchesPath(filter: Element, path: string, apiLevel: number) {
  const patterns = getDataValues(filter, 'pathPattern');
  const suffixes = apiLevel >= 31 ? getDataValues(filter, 'pathSuffix') : [];
  return (
    patterns.length + suffixes.length === 0 ||
    patterns.some(pattern => matchesPathPattern(pattern, path)) ||
    suffixes.some(suffix => path.endsWith(suffix))
  );
}

export function matchesIntent(filter: Element, intent: Intent, apiLevel: number) {
  return (
    getAttributeValues(filter, 'action', 'android:name').includes(intent.action) &&
    getAttributeValues(filter, 'category', 'android:name').includes(
      'android.intent.category.DEFAULT'
    ) &&
    matchesType(filter, intent.type) &&
    matchesUri(filter, intent.uri, apiLevel)
  );
}
