import { useState, type ReactElement } from 'react';
import { SetLoader } from '@/components/laundry/SetLoader';
import { getErrorCode } from '@/controller/controllerError';
import type { ProgramSet } from '@/domain/programSet';
import type { PageProps } from '@/navigation/routes';
import { useBackupStatus } from '../../hooks/useBackupStatus';
import { useMachine, useMachineName } from '../../hooks/useMachine';
import { useMachineRefresh } from '../../hooks/useMachineRefresh';
import { BackupOffer } from './ui/BackupOffer';
import { ChangeReview } from './ui/ChangeReview';
import { ModelMismatch } from './ui/ModelMismatch';
import { ReviewError, ReviewLoading } from './ui/ReviewStatus';

export function WriteReviewPage({ route }: PageProps<'WriteReview'>): ReactElement {
  const { deviceId } = useMachine().adapter;
  return (
    <SetLoader setId={route.params.setId}>
      {set => <WriteReview key={deviceId} set={set} />}
    </SetLoader>
  );
}

/** The steps before a write: the backup offer, the model check, and the review of the changes. */
function WriteReview({ set }: { set: ProgramSet }): ReactElement {
  const refresh = useMachineRefresh();
  const { model } = useMachine();
  const subtitle = `${set.name} to ${useMachineName()}`;
  const { needsBackup, backupName } = useBackupStatus();
  const [isBackupDeclined, setIsBackupDeclined] = useState(false);

  if (refresh.isFetching) {
    return <ReviewLoading subtitle={subtitle} fraction={0} />;
  }
  if (refresh.isError || !model) {
    return (
      <ReviewError
        subtitle={subtitle}
        errorCode={refresh.isError ? getErrorCode(refresh.error) : 'MODEL_UNKNOWN'}
        onRetry={refresh.refetch}
      />
    );
  }
  if (needsBackup && !isBackupDeclined) {
    return <BackupOffer subtitle={subtitle} onDecline={() => setIsBackupDeclined(true)} />;
  }
  if (set.modelCode !== model.code) {
    return <ModelMismatch subtitle={subtitle} set={set} model={model} />;
  }
  return (
    <ChangeReview
      subtitle={subtitle}
      set={set}
      model={model}
      backupName={backupName}
      onRefresh={refresh.refetch}
    />
  );
}
