import { z } from 'zod';
import type { ProgramSet } from '@/domain/programSet';
import type { KeyValueStorage } from './keyValueStorage';
import { deserializeValue } from './serialization';

export const SET_INDEX_KEY = 'setIndex';
const SET_KEY_PREFIX = 'set:';

const entrySchema = z.object({
  id: z.string(),
  name: z.string(),
  siteNote: z.string(),
  modelCode: z.string().nullable(),
  updatedAt: z.string(),
});

/** What the index holds for each set: enough to sort and search without reading the sets. */
export type SetIndexEntry = z.infer<typeof entrySchema>;

export function getSetKey(setId: string): string {
  return SET_KEY_PREFIX + setId;
}

export function createIndexEntry({
  id,
  name,
  siteNote,
  modelCode,
  updatedAt,
}: ProgramSet): SetIndexEntry {
  return { id, name, siteNote, modelCode, updatedAt };
}

/** The set keys decide which sets exist, so a lost, corrupt or stale index loses nothing. */
export async function loadSetIndex(
  storage: KeyValueStorage,
  loadSet: (setId: string) => Promise<ProgramSet | null>
): Promise<SetIndexEntry[]> {
  const [keys, json] = await Promise.all([storage.getAllKeys(), storage.getItem(SET_INDEX_KEY)]);
  const setKeys = keys.filter(key => key.startsWith(SET_KEY_PREFIX));
  const setIds = new Set(setKeys.map(key => key.slice(SET_KEY_PREFIX.length)));
  const entries = parseIndex(json).filter(entry => setIds.has(entry.id));
  if (entries.length === setIds.size) {
    return entries;
  }
  for (const id of [...setIds].filter(setId => !entries.some(entry => entry.id === setId))) {
    // An unreadable set still gets an entry, so that its row can show the error.
    const set = await loadSet(id).catch(() => null);
    entries.push(
      set
        ? createIndexEntry(set)
        : {
            id,
            name: 'Unreadable set',
            siteNote: '',
            modelCode: null,
            updatedAt: new Date(0).toISOString(),
          }
    );
  }
  return entries.sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
}

/** A missing or corrupt index counts as empty, so that it is rebuilt. */
function parseIndex(json: string | null): SetIndexEntry[] {
  try {
    return json === null ? [] : deserializeValue(json, z.array(entrySchema));
  } catch {
    return [];
  }
}
