import { haveEqualEntries } from '@/controller/memoryLayout';
import { useSetIndex } from '@/hooks/useProgramSets';
import { useTransferStore } from '../store/machineStores';
import { useMachine } from './useMachine';

type BackupStatus = { needsBackup: boolean; backupName: string | null };

/** A backup counts only while the machine and the backup set are both unchanged. */
export function useBackupStatus(): BackupStatus {
  const { adapter, directory } = useMachine();
  const knownContents = useTransferStore(state => state.knownContents[adapter.deviceId]);
  const entries = useSetIndex().data ?? [];

  if (!knownContents || !haveEqualEntries(knownContents.directory, directory)) {
    return { needsBackup: directory.entries.length > 0, backupName: null };
  }
  const { backupSet } = knownContents;
  const backupEntry = entries.find(
    entry => entry.id === backupSet?.id && entry.updatedAt === backupSet.updatedAt
  );
  return { needsBackup: backupSet !== null && !backupEntry, backupName: backupEntry?.name ?? null };
}
