import type { SharedFile } from '@/services/services';
import { useServices } from '@/services/useServices';
import { useShowError } from './overlay.store';

/** Not an Action, because Android can leave a share pending forever, which would block the next. */
export function useShareFile(): (file: SharedFile) => void {
  const { files } = useServices();
  const showError = useShowError();
  return file =>
    files
      .shareFile(file)
      .catch(error =>
        showError('Couldn’t share the file. Check the phone’s free storage and try again.', error)
      );
}
