import type { z } from 'zod';
import { isInRange, RANGES } from '../limits';
import { getFieldRule } from './fieldRules';
import { SET_FILE_SCHEMA_VERSION } from './setFileFormat';

const MAX_QUOTED_LENGTH = 20;

const ITEM_LABELS: Partial<Record<PropertyKey, string>> = {
  channelAssignments: 'chemical entry',
  programs: 'program entry',
  baths: 'bath',
  steps: 'dose',
};

/** "Program 6, bath 2: the bath time is missing." `json` is the value that raised the issue. */
export function describeFileIssue(issue: z.core.$ZodIssue, json: unknown): string {
  const itemNames = listItemNames(issue.path, json).join(', ');
  const cause = describeCause(issue, getValueAtPath(json, issue.path));
  const sentence = itemNames ? `${itemNames}: ${cause}.` : `${cause}.`;
  return sentence[0].toUpperCase() + sentence.slice(1);
}

/** Names each array item on the path: a program by its slot if that is valid, others by position. */
function listItemNames(path: PropertyKey[], json: unknown): string[] {
  return path.flatMap((key, depth) => {
    if (typeof key !== 'number') {
      return [];
    }
    const arrayKey = path[depth - 1];
    const slot = getValueAtPath(json, [...path.slice(0, depth + 1), 'slot']);
    return arrayKey === 'programs' && typeof slot === 'number' && isInRange(slot, RANGES.slot)
      ? `program ${slot}`
      : `${ITEM_LABELS[arrayKey]} ${key + 1}`;
  });
}

function describeCause(issue: z.core.$ZodIssue, value: unknown): string {
  const [label, requirement] = getFieldRule(issue.path);
  if (value === undefined || value === null) {
    return `the ${label} is missing`;
  }
  if (issue.path[0] === 'schemaVersion' && typeof value === 'number') {
    return value > SET_FILE_SCHEMA_VERSION
      ? `it comes from a newer Washwright (file version ${value}). Update the app to open it`
      : `this app reads file version ${SET_FILE_SCHEMA_VERSION}, not ${value}`;
  }
  if (issue.code === 'custom' && Array.isArray(value)) {
    const duplicateKey: string | undefined = issue.params?.duplicateKey;
    return duplicateKey
      ? `${duplicateKey} ${findDuplicateValue(value, duplicateKey)} is in the ${label} twice`
      : 'the baths are not listed in the order of their index numbers';
  }
  const isItemCountIssue = Array.isArray(value) && 'origin' in issue && issue.origin === 'array';
  const actualValue = describeValue(isItemCountIssue ? value.length : value);
  return `the ${label} must be ${requirement}${actualValue ? `, not ${actualValue}` : ''}`;
}

/** Returns null for a value that does not fit on one short line. */
function describeValue(value: unknown): string | null {
  if (typeof value === 'string') {
    return value.trim() && value.length <= MAX_QUOTED_LENGTH ? JSON.stringify(value) : null;
  }
  return typeof value === 'object' ? null : String(value);
}

function findDuplicateValue(items: unknown[], key: string): unknown {
  const values = items.map(item => getValueAtPath(item, [key]));
  return values.find((value, index) => values.indexOf(value) !== index);
}

function getValueAtPath(root: unknown, path: PropertyKey[]): unknown {
  return path.reduce<unknown>(
    (value, key) => (typeof value === 'object' && value ? Reflect.get(value, key) : undefined),
    root
  );
}
