import fs from 'node:fs';
import path from 'node:path';
import plist from 'plist';

export function readText(filePath: string) {
  return fs.readFileSync(filePath, 'utf8');
}

/** Reads Kotlin, Swift or Groovy source without line comments, with whitespace collapsed. */
export function readCode(filePath: string) {
  return readText(filePath)
    .replace(/^\s*\/\/.*$/gm, '')
    .replace(/\s+/g, ' ');
}

export function readPlist(filePath: string) {
  return plist.parse(readText(filePath));
}

export function listFiles(directory: string) {
  return fs
    .readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}
