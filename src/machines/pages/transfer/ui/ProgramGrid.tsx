import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Text } from '@/components/common/Text';
import { TONES, type Tone } from '@/theme/tones';
import { useColors } from '@/theme/useColors';
import { useJobSlots } from '../../../hooks/useJobSlots';
import { useTransferStore } from '../../../store/machineStores';
import type { TransferState } from '../../../store/transfer.store';
import type { TransferJob } from '../../../store/transferJobs';

/** One cell per program: ticked when transferred, and highlighted where the transfer stands. */
export function ProgramGrid({
  job,
  currentTone,
}: {
  job: TransferJob;
  currentTone: Tone;
}): ReactElement | null {
  const colors = useColors();
  const slots = useJobSlots(job);
  const currentSlot = useTransferStore(selectCurrentSlot);
  if (slots.length === 0) {
    return null;
  }
  const doneCount = slots.filter(slot => slot < currentSlot).length;

  return (
    <Card>
      <SectionTitle title="Programs" />
      <View
        accessible
        role="img"
        aria-label={`${doneCount} of ${slots.length} programs transferred`}
        className="-m-1 flex-row flex-wrap">
        {slots.map(slot => {
          const isDone = slot < currentSlot;
          const pendingTone = slot === currentSlot ? currentTone : 'neutral';
          const { foreground, background } = TONES[isDone ? 'accent' : pendingTone];
          return (
            <View key={slot} className="w-[16.66%] p-1">
              <View
                className="h-10 items-center justify-center rounded-[10px]"
                style={{ backgroundColor: colors[background] }}>
                {isDone ? (
                  <Icon name="checkmark" size={18} color={foreground} />
                ) : (
                  <Text isCompact variant="label" color={foreground}>
                    {slot}
                  </Text>
                )}
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

/** 0 before the first block, and Infinity after the last. */
function selectCurrentSlot({ transfer, progress }: TransferState): number {
  if (transfer.status === 'done') {
    return Infinity;
  }
  return progress ? progress.block?.slot ?? Infinity : 0;
}
