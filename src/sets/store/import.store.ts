import { createContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { decodeSetFile } from '@/domain/setFile/decodeSetFile';
import { MAX_SET_FILE_BYTES } from '@/domain/setFile/setFileFormat';
import type { IncomingFile } from '@/services/services';
import { useRequiredContext } from '@/services/useRequiredContext';

export type ImportResult = ReturnType<typeof decodeSetFile>;

type ImportState = {
  /** The files to preview, in order of arrival. `result` is null while a file is being read. */
  queue: { uri: string; result: ImportResult | null }[];
  enqueueFile: (file: IncomingFile) => Promise<void>;
  dequeueFile: (uri: string) => void;
};

export type ImportStore = StoreApi<ImportState>;

const UNREADABLE_RESULT: ImportResult = {
  isValid: false,
  reason: 'The phone could not read it. Save it to your files and open it from there.',
};

export function createImportStore(): ImportStore {
  return createStore<ImportState>((set, get) => ({
    queue: [],
    // The file is read at once, because the permission to read it can expire while it waits.
    enqueueFile: async file => {
      const { uri } = file;
      if (get().queue.some(entry => entry.uri === uri)) {
        return;
      }
      set({ queue: [...get().queue, { uri, result: null }] });
      const result = await file.readBytes(MAX_SET_FILE_BYTES + 1).then(decodeSetFile, error => {
        console.warn('readBytes() failed', error);
        return UNREADABLE_RESULT;
      });
      set({ queue: get().queue.map(entry => (entry.uri === uri ? { uri, result } : entry)) });
    },
    dequeueFile: uri => set({ queue: get().queue.filter(entry => entry.uri !== uri) }),
  }));
}

export const ImportStoreContext = createContext<ImportStore | null>(null);

export function useImportStore<Value>(selectValue: (state: ImportState) => Value): Value {
  return useStore(useRequiredContext(ImportStoreContext), selectValue);
}
