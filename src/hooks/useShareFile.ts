import { useMutation } from '@tanstack/react-query';
import type { SharedFile } from '@/services/services';
import { useServices } from '@/services/useServices';

/** Has no pending state, because Android can leave a share's promise pending forever. */
export function useShareFile(): (file: SharedFile) => void {
  const { files } = useServices();
  const { mutate } = useMutation({
    mutationFn: (file: SharedFile) => files.shareFile(file),
    meta: {
      errorMessage: 'Couldn’t share the file. Check the phone’s free storage and try again.',
    },
  });
  return mutate;
}
