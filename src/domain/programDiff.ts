import { diffArrays } from 'diff';
import type { DecodedBath, DecodedProgram } from './decodedBath';
import { formatBathFields, type FormatContext } from './format/describeBath';

/** A null value means that the field or bath does not exist on that side. */
export type FieldChange = { label: string; oldValue: string | null; newValue: string | null };

type BathPair = { oldBath?: DecodedBath; newBath?: DecodedBath };

type DiffInput = {
  /** Decoded from the controller's record. */
  oldProgram: DecodedProgram;
  /** Decoded from the record to be written, so that rounding is never reported as a change. */
  newProgram: DecodedProgram;
  /** The baths of newProgram as the user entered them, which is how a change displays them. */
  enteredBaths: DecodedBath[];
};

export function diffPrograms(
  { oldProgram, newProgram, enteredBaths }: DiffInput,
  context: FormatContext
): FieldChange[] {
  const changes = diffNames('Program name', oldProgram.name, newProgram.name);
  for (const { oldBath, newBath } of pairBaths(oldProgram.baths, newProgram.baths)) {
    if (oldBath && newBath) {
      changes.push(...diffBaths(oldBath, newBath, enteredBaths[newBath.index], context));
    } else if (oldBath) {
      changes.push({ label: `Bath ${oldBath.index + 1}`, oldValue: oldBath.name, newValue: null });
    } else if (newBath) {
      changes.push({ label: `Bath ${newBath.index + 1}`, oldValue: null, newValue: newBath.name });
    }
  }
  return changes;
}

/** Aligns baths by name, so that inserting one does not report every later bath as changed. */
function pairBaths(oldBaths: DecodedBath[], newBaths: DecodedBath[]): BathPair[] {
  const oldQueue = [...oldBaths];
  const newQueue = [...newBaths];
  const pairs: BathPair[] = [];
  // A bath that is removed directly before one is added counts as renamed.
  let removedPairs: BathPair[] = [];

  for (const run of diffArrays(oldBaths, newBaths, { comparator: (a, b) => a.name === b.name })) {
    if (run.removed) {
      removedPairs = oldQueue.splice(0, run.count).map(oldBath => ({ oldBath }));
      pairs.push(...removedPairs);
      continue;
    }
    for (const newBath of newQueue.splice(0, run.count)) {
      const renamedPair = run.added ? removedPairs.shift() : undefined;
      if (renamedPair) {
        renamedPair.newBath = newBath;
      } else {
        pairs.push({ oldBath: run.added ? undefined : oldQueue.shift(), newBath });
      }
    }
    removedPairs = [];
  }
  return pairs;
}

function diffBaths(
  oldBath: DecodedBath,
  newBath: DecodedBath,
  enteredBath: DecodedBath,
  context: FormatContext
): FieldChange[] {
  const oldFields = formatBathFields(oldBath, context);
  const newFields = formatBathFields(newBath, context);
  const enteredFields = formatBathFields(enteredBath, context);
  const fieldChanges = [...new Set([...newFields.keys(), ...oldFields.keys()])]
    .filter(label => oldFields.get(label) !== newFields.get(label))
    .map(label => ({
      label: `${newBath.name}, ${label[0].toLowerCase()}${label.slice(1)}`,
      oldValue: oldFields.get(label) ?? null,
      newValue: enteredFields.get(label) ?? null,
    }));
  return [
    ...diffNames(`Bath ${newBath.index + 1} name`, oldBath.name, newBath.name),
    ...fieldChanges,
  ];
}

function diffNames(label: string, oldValue: string, newValue: string): FieldChange[] {
  return oldValue === newValue ? [] : [{ label, oldValue, newValue }];
}
