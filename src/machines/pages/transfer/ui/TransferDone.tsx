import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { ResultCard } from '@/components/common/StatusView';
import { BottomBar, PageContent } from '@/components/layout/Page';
import { filterSlots } from '@/controller/procedures/writePlan';
import { formatSeconds } from '@/domain/format/dates';
import { VIEW_ONLY_LABEL } from '@/domain/format/labels';
import { formatCount } from '@/domain/format/quantities';
import { isViewOnly } from '@/domain/program';
import { useConnectionStore } from '../../../store/machineStores';
import type { DoneTransfer } from '../../../store/transfer.store';
import { ProgramGrid } from './ProgramGrid';
import { ResendNotice } from './ResendNotice';
import { TransferHeader } from './TransferHeader';
import { WriteStepsCard } from './WriteStepsCard';

type TransferDoneProps = { transfer: DoneTransfer; originalSetId?: string };

export function TransferDone({ transfer, originalSetId }: TransferDoneProps): ReactElement {
  const { job, result } = transfer;
  const navigation = useNavigation();
  const disconnectMachine = useConnectionStore(state => state.disconnectMachine);
  const isWrite = job.type === 'write';
  const viewOnlyNames = result.set.programs.filter(isViewOnly).map(program => program.name);

  function writeToNextMachine(): void {
    navigation.dispatch(state => {
      const machineIndex = state.routes.map(route => route.name).lastIndexOf('Machine');
      const routes = [
        ...state.routes.slice(0, machineIndex),
        { name: 'Connect', params: { setId: originalSetId ?? result.set.id } },
      ];
      return CommonActions.reset({ ...state, routes, index: machineIndex });
    });
    disconnectMachine();
  }

  function openSet(): void {
    navigation.dispatch(StackActions.replace('SetEditor', { setId: result.set.id }));
  }

  return (
    <>
      <TransferHeader isClosable title="Transfer complete" job={job} />
      <PageContent>
        <ResultCard
          icon="checkmark"
          tone="success"
          title={isWrite ? 'Written and verified' : 'Memory read'}
          message={describeResult(transfer)}
        />

        <ResendNotice />
        {!isWrite && viewOnlyNames.length > 0 && (
          <Notice
            tone="info"
            title={`${VIEW_ONLY_LABEL}: ${viewOnlyNames.join(', ')}.`}
            message="Kept exactly as read."
          />
        )}
        <ProgramGrid job={job} currentTone="primary" />
        {isWrite && <WriteStepsCard isDone />}
      </PageContent>
      <BottomBar>
        <Button
          variant="secondary"
          label={isWrite ? 'Next machine' : 'Open set'}
          onPress={isWrite ? writeToNextMachine : openSet}
          flexGrow={1}
        />
        <Button label="Done" onPress={navigation.goBack} flexGrow={3} />
      </BottomBar>
    </>
  );
}

function describeResult({ job, result, durationMs }: DoneTransfer): string {
  const programs = formatCount(result.programCount, 'program');
  if (job.type !== 'write') {
    return `${programs} saved in “${result.set.name}” in ${formatSeconds(durationMs)}.`;
  }
  const eraseCount = filterSlots(job.plan, 'erased').length;
  return `${programs} written${
    eraseCount > 0 ? ` and ${eraseCount} erased` : ''
  } in ${formatSeconds(durationMs)}.`;
}
