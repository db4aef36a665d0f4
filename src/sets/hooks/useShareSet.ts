import { createFileName } from '@/domain/fileName';
import type { ProgramSet } from '@/domain/programSet';
import { encodeSetFile } from '@/domain/setFile/encodeSetFile';
import { SET_FILE_EXTENSION, SET_FILE_MIME_TYPE } from '@/domain/setFile/setFileFormat';
import { useShareFile } from '@/hooks/useShareFile';

export function useShareSet(): (set: ProgramSet) => void {
  const shareFile = useShareFile();
  return set =>
    shareFile({
      fileName: createFileName(set.name, SET_FILE_EXTENSION),
      mimeType: SET_FILE_MIME_TYPE,
      bytes: encodeSetFile(set),
    });
}
