import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/common/Button';
import { DiscardDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Header } from '@/components/layout/Header';
import { BottomBar, Page, PageContent } from '@/components/layout/Page';
import { getErrorCode } from '@/controller/controllerError';
import { formatTime } from '@/domain/format/dates';
import { findChangedParams, type ControllerParams } from '@/domain/maintenance';
import { FormValidityContext, useFormValidity } from '@/hooks/useFormValidity';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { ControllerErrorNotice } from '../../components/ControllerErrorView';
import { CountersCard } from '../../components/CountersCard';
import { useDeviceRecord } from '../../hooks/useDeviceRecord';
import { useMachine, useMachineName } from '../../hooks/useMachine';
import { useMachineRefresh } from '../../hooks/useMachineRefresh';
import { useSaveParams } from '../../hooks/useSaveParams';
import { useConnectionStore } from '../../store/machineStores';
import { ParamsForm } from './ui/ParamsForm';
import { SaveOutcomeNotice } from './ui/SaveOutcomeNotice';

export function MaintenancePage(): ReactElement {
  const { adapter, snapshot } = useMachine();
  const machineName = useMachineName();
  const connection = useConnectionStore(state => state.connection);
  const { previousSnapshot } = useDeviceRecord(adapter.deviceId);
  const refresh = useMachineRefresh();
  const saveParams = useSaveParams();
  const { hasInvalidField, registerInvalidField } = useFormValidity();
  const [edits, setEdits] = useState<Partial<ControllerParams>>({});
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);

  const params = { ...snapshot, ...edits };
  const hasChanges = findChangedParams(params, snapshot).length > 0;
  // A pending save can no longer be discarded, so the page stays until its result is shown.
  const leavePage = useLeaveGuard(hasChanges || saveParams.isPending, () =>
    setIsDiscardOpen(!saveParams.isPending)
  );
  const refreshErrorCode = refresh.isError ? getErrorCode(refresh.error) : null;
  const linkErrorCode = connection.status === 'failed' ? connection.errorCode : refreshErrorCode;
  const hasSaveResult = saveParams.isSuccess || saveParams.isError;
  const unchangedHint = hasChanges || hasSaveResult ? null : 'Change a parameter to save it.';

  function handleEdit(changes: Partial<ControllerParams>): void {
    if (!saveParams.isPending) {
      saveParams.reset();
    }
    setEdits({ ...edits, ...changes });
  }

  function handleSave(): void {
    Keyboard.dismiss();
    // Edits made while the save is pending are kept.
    saveParams.mutate(edits, {
      onSuccess: () => setEdits(current => (current === edits ? {} : current)),
    });
  }

  return (
    <Page>
      <Header
        title="Maintenance"
        subtitle={`${machineName} · ${
          refresh.isFetching ? 'Reading…' : `Read at ${formatTime(snapshot.readAt)}`
        }`}
        trailing={
          <IconButton
            variant="header"
            icon="refresh"
            label="Read again"
            isDisabled={refresh.isFetching || saveParams.isPending}
            onPress={refresh.refetch}
          />
        }
      />
      <PageContent>
        {linkErrorCode && !saveParams.isError && (
          <ControllerErrorNotice errorCode={linkErrorCode} />
        )}
        <SectionTitle title="Counters" />
        <CountersCard snapshot={snapshot} previousSnapshot={previousSnapshot} />
        <SectionTitle title="Parameters" />
        <FormValidityContext value={registerInvalidField}>
          <ParamsForm params={params} savedParams={snapshot} onChange={handleEdit} />
        </FormValidityContext>
      </PageContent>
      <BottomBar
        hint={hasInvalidField ? 'Correct the marked value to save.' : unchangedHint}
        notice={
          hasSaveResult && (
            <SaveOutcomeNotice error={saveParams.error} params={params} readBackParams={snapshot} />
          )
        }>
        <Button
          label="Save to machine"
          isDisabled={!hasChanges || hasInvalidField}
          isLoading={saveParams.isPending}
          onPress={handleSave}
          flexGrow={1}
        />
      </BottomBar>
      {isDiscardOpen && (
        <DiscardDialog
          message="The edited parameters have not been saved to the machine."
          onDiscard={leavePage}
          onCancel={() => setIsDiscardOpen(false)}
        />
      )}
    </Page>
  );
}
