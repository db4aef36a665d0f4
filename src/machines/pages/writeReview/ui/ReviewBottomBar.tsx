import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { BottomBar } from '@/components/layout/Page';
import { filterSlots, getSlotWrites, type WritePlan } from '@/controller/procedures/writePlan';
import { formatCount } from '@/domain/format/quantities';
import type { ProgramSet } from '@/domain/programSet';
import { useMachine } from '../../../hooks/useMachine';
import { useTransferStore } from '../../../store/machineStores';

type ReviewBottomBarProps = { set: ProgramSet; plan: WritePlan; onRefresh: () => void };

export function ReviewBottomBar({ set, plan, onRefresh }: ReviewBottomBarProps): ReactElement {
  const navigation = useNavigation();
  const route = useRoute();
  const { info } = useMachine();
  const startWrite = useTransferStore(state => state.startWrite);
  const writeCount = getSlotWrites(plan).length;
  const eraseCount = filterSlots(plan, 'erased').length;

  function handleWrite(): void {
    startWrite(set, plan);
    navigation.dispatch(StackActions.replace('Transfer', route.params));
  }

  if (writeCount + eraseCount === 0) {
    return (
      <BottomBar>
        <Button label="Done" onPress={navigation.goBack} flexGrow={1} />
      </BottomBar>
    );
  }
  if (info.isRunning) {
    return (
      <BottomBar hint="You can write when the wash has finished.">
        <Button icon="refresh" label="Check again" onPress={onRefresh} flexGrow={1} />
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      <Button
        icon="arrow-up-circle-outline"
        label={formatWriteLabel(writeCount, eraseCount)}
        onPress={handleWrite}
        flexGrow={1}
      />
    </BottomBar>
  );
}

function formatWriteLabel(writeCount: number, eraseCount: number): string {
  if (eraseCount === 0) {
    return `Write ${formatCount(writeCount, 'program')}`;
  }
  return writeCount === 0
    ? `Erase ${formatCount(eraseCount, 'program')}`
    : `Write ${writeCount} and erase ${eraseCount}`;
}
