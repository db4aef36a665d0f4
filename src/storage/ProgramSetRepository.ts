import { Mutex } from 'async-mutex';
import {
  createUniqueSetName,
  programSetSchema,
  revalidatePrograms,
  type ProgramSet,
} from '@/domain/programSet';
import { deserializeValue, serializeValue } from './serialization';
import {
  createIndexEntry,
  getSetKey,
  loadSetIndex,
  SET_INDEX_KEY,
  type SetIndexEntry,
} from './setIndex';
import type { StorageContext } from './StoredValue';

/** Stores one value per set, and an index of all sets. Calls run in order. */
export class ProgramSetRepository {
  private readonly context: StorageContext;
  private readonly mutex = new Mutex();
  /** The sets as last read or written, so that an edit does not parse its set again. */
  private readonly loadedSets = new Map<string, ProgramSet>();

  constructor(context: StorageContext) {
    this.context = context;
  }

  /** Latest update first. */
  readIndex(): Promise<SetIndexEntry[]> {
    return this.mutex.runExclusive(() => this.loadIndex());
  }

  /** Resolves to null if the set does not exist, and rejects if it is unreadable. */
  readSet(setId: string): Promise<ProgramSet | null> {
    return this.mutex.runExclusive(() => this.loadSet(setId));
  }

  addSet(set: ProgramSet): Promise<ProgramSet> {
    return this.mutex.runExclusive(() => this.storeSet(programSetSchema.parse(set)));
  }

  /** Rejects, without writing, if the set is missing or unreadable, or the result is invalid. */
  updateSet(setId: string, getNewSet: (set: ProgramSet) => ProgramSet): Promise<ProgramSet> {
    return this.mutex.runExclusive(async () => {
      const oldSet = this.loadedSets.get(setId) ?? (await this.loadSet(setId));
      if (!oldSet) {
        throw new Error(`No set with setId=${setId}`);
      }
      const newSet = revalidatePrograms(
        { ...getNewSet(oldSet), updatedAt: new Date().toISOString() },
        oldSet
      );
      const changedPrograms = newSet.programs.filter(program => !oldSet.programs.includes(program));
      programSetSchema.parse({ ...newSet, programs: changedPrograms });
      return this.storeSet(newSet);
    });
  }

  /** Removes only the set's own key, which is atomic. Loading the index drops the stale entry. */
  deleteSet(setId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const newIndex = (await this.loadIndex()).filter(entry => entry.id !== setId);
      await this.context.storage.removeMany([getSetKey(setId)]);
      this.loadedSets.delete(setId);
      this.context.onChange(SET_INDEX_KEY, newIndex);
      this.context.onChange(getSetKey(setId), null);
    });
  }

  private loadIndex(): Promise<SetIndexEntry[]> {
    return loadSetIndex(this.context.storage, setId => this.loadSet(setId));
  }

  private async loadSet(setId: string): Promise<ProgramSet | null> {
    const json = await this.context.storage.getItem(getSetKey(setId));
    if (json === null) {
      return null;
    }
    const set = deserializeValue(json, programSetSchema);
    this.loadedSets.set(setId, set);
    return set;
  }

  /** Stores the set under a name that no other set has. */
  private async storeSet(newSet: ProgramSet): Promise<ProgramSet> {
    const otherEntries = (await this.loadIndex()).filter(entry => entry.id !== newSet.id);
    const set = { ...newSet, name: createUniqueSetName(newSet.name, otherEntries) };
    const newIndex = [createIndexEntry(set), ...otherEntries];
    await this.context.storage.setMany({
      [getSetKey(set.id)]: serializeValue(set),
      [SET_INDEX_KEY]: serializeValue(newIndex),
    });
    this.loadedSets.set(set.id, set);
    this.context.onChange(getSetKey(set.id), set);
    this.context.onChange(SET_INDEX_KEY, newIndex);
    return set;
  }
}
