import { Mutex } from 'async-mutex';
import { z } from 'zod';
import {
  createUniqueSetName,
  programSetSchema,
  revalidatePrograms,
  type ProgramSet,
} from '@/domain/programSet';
import { deserializeValue, serializeValue } from './serialization';
import type { StorageContext } from './StoredValue';

export const SET_INDEX_KEY = 'setIndex';
const SET_KEY_PREFIX = 'set:';

const indexSchema = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    siteNote: z.string(),
    modelCode: z.string().nullable(),
    updatedAt: z.string(),
  })
);

/** What the index holds for each set: enough to sort and search without reading the sets. */
export type SetIndexEntry = z.infer<typeof indexSchema>[number];

export function getSetKey(setId: string): string {
  return SET_KEY_PREFIX + setId;
}

/** Stores one value per set, and an index of all sets. */
export class ProgramSetRepository {
  private readonly context: StorageContext;
  private readonly mutex = new Mutex();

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

  /** Stores a new set, under a name that no other set has. */
  addSet(set: ProgramSet): Promise<ProgramSet> {
    return this.mutex.runExclusive(async () => {
      const index = await this.loadIndex();
      return this.storeSet({ ...set, name: createUniqueSetName(set.name, index) }, index);
    });
  }

  /** Rejects, without writing, if the set is missing or unreadable. */
  updateSet(setId: string, getNewSet: (set: ProgramSet) => ProgramSet): Promise<ProgramSet> {
    return this.mutex.runExclusive(async () => {
      const [set, index] = await Promise.all([this.loadSet(setId), this.loadIndex()]);
      if (!set) {
        throw new Error(`No set with setId=${setId}`);
      }
      return this.storeSet({ ...getNewSet(set), updatedAt: new Date().toISOString() }, index);
    });
  }

  /** Removes only the set's own key, which is atomic. loadIndex() drops the stale entry. */
  deleteSet(setId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const index = await this.loadIndex();
      await this.context.storage.removeMany([getSetKey(setId)]);
      this.context.onChange(
        SET_INDEX_KEY,
        index.filter(entry => entry.id !== setId)
      );
      this.context.onChange(getSetKey(setId), null);
    });
  }

  private async loadSet(setId: string): Promise<ProgramSet | null> {
    const json = await this.context.storage.getItem(getSetKey(setId));
    return json === null ? null : deserializeValue(json, programSetSchema);
  }

  private async storeSet(editedSet: ProgramSet, index: SetIndexEntry[]): Promise<ProgramSet> {
    const set = revalidatePrograms(editedSet);
    const newIndex = [createIndexEntry(set), ...index.filter(entry => entry.id !== set.id)];
    await this.context.storage.setMany({
      [getSetKey(set.id)]: serializeValue(set, programSetSchema),
      [SET_INDEX_KEY]: serializeValue(newIndex, indexSchema),
    });
    this.context.onChange(getSetKey(set.id), set);
    this.context.onChange(SET_INDEX_KEY, newIndex);
    return set;
  }

  /** The set keys decide which sets exist, so a lost, corrupt or stale index loses nothing. */
  private async loadIndex(): Promise<SetIndexEntry[]> {
    const { storage } = this.context;
    const [keys, json] = await Promise.all([storage.getAllKeys(), storage.getItem(SET_INDEX_KEY)]);
    const setIds = new Set(
      keys
        .filter(key => key.startsWith(SET_KEY_PREFIX))
        .map(key => key.slice(SET_KEY_PREFIX.length))
    );
    const entries = parseIndex(json).filter(entry => setIds.has(entry.id));
    if (entries.length === setIds.size) {
      return entries;
    }
    const missingIds = [...setIds].filter(id => !entries.some(entry => entry.id === id));
    const rebuiltEntries = await Promise.all(missingIds.map(id => this.rebuildIndexEntry(id)));
    return [...entries, ...rebuiltEntries].sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
  }

  private async rebuildIndexEntry(id: string): Promise<SetIndexEntry> {
    // An unreadable set still gets an entry, so that its row can show the error.
    const set = await this.loadSet(id).catch(() => null);
    return set
      ? createIndexEntry(set)
      : { id, name: 'Unreadable set', siteNote: '', modelCode: null, updatedAt: '' };
  }
}

function createIndexEntry({ id, name, siteNote, modelCode, updatedAt }: ProgramSet): SetIndexEntry {
  return { id, name, siteNote, modelCode, updatedAt };
}

/** A missing or corrupt index counts as empty, which makes loadIndex() rebuild it. */
function parseIndex(json: string | null): SetIndexEntry[] {
  try {
    return json === null ? [] : deserializeValue(json, indexSchema);
  } catch {
    return [];
  }
}
