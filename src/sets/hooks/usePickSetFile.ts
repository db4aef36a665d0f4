import { useAction, type Action } from '@/hooks/useAction';
import { useServices } from '@/services/useServices';
import { useImportStore } from '../store/import.store';

export function usePickSetFile(): Action {
  const { files } = useServices();
  const enqueueFile = useImportStore(state => state.enqueueFile);
  return useAction(async () => {
    const file = await files.pickFile();
    if (file) {
      await enqueueFile(file);
    }
  }, 'Couldn’t open your files. Try again.');
}
