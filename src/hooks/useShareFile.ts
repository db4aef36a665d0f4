import type { SharedFile } from '@/services/services';
import { useServices } from '@/services/useServices';
import { useShowToast } from './overlay.store';

/** Not an Action, because Android can leave a share pending forever, which would block the next. */
export function useShareFile(): (file: SharedFile) => void {
  const { files } = useServices();
  const showToast = useShowToast();
  return file =>
    files
      .shareFile(file)
      .catch(() =>
        showToast('Couldn’t share the file. Check the phone’s free storage and try again.')
      );
}
