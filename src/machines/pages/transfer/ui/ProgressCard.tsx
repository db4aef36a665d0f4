import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { NumberBadge } from '@/components/common/NumberBadge';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { getOverallFraction } from '@/controller/procedures/transferProgress';
import { formatDuration } from '@/domain/format/dates';
import { findProgram } from '@/domain/programSet';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useJobSlots } from '../../../hooks/useJobSlots';
import { useTransferStore } from '../../../store/machineStores';
import type { RunningTransfer } from '../../../store/transfer.store';

const ANNOUNCEMENT_STEP_PCT = 25;

export function ProgressCard({ status, job, startTimeMs }: RunningTransfer): ReactElement {
  const progress = useTransferStore(state => state.progress);
  const slots = useJobSlots(job);
  const fraction = progress ? getOverallFraction(progress) : 0;
  const percent = Math.floor(fraction * 100);
  const block = status === 'connecting' ? null : progress?.block;
  const program = block && job.type === 'write' ? findProgram(job.set, block.slot) : null;
  useAnnouncement(
    percent < ANNOUNCEMENT_STEP_PCT
      ? null
      : `${percent - (percent % ANNOUNCEMENT_STEP_PCT)} percent`
  );

  return (
    <Card className="pb-1.5 pt-4">
      <View className="gap-2 px-4 pb-1.5">
        <View className="flex-row items-baseline gap-1">
          <Text isCompact variant="value" style={styles.tabularFigures}>
            {percent}
          </Text>
          <Text isCompact variant="question" color="textMuted" className="flex-1">
            %
          </Text>
          <Text isCompact variant="caption" className="mr-1.5">
            Elapsed
          </Text>
          <ElapsedTime startTimeMs={startTimeMs} />
        </View>
        <ProgressBar label="Transfer progress" fraction={fraction} />
      </View>
      {block ? (
        <ListRow
          leading={<NumberBadge value={block.slot} />}
          title={program?.name ?? `Slot ${block.slot}`}
          subtitle={`Program ${slots.indexOf(block.slot) + 1} of ${slots.length} · Block ${
            block.blockNumber
          } of ${block.blockCount}`}
        />
      ) : (
        <ListRow
          leading={<IconTile icon="bluetooth" />}
          title={status === 'connecting' ? 'Contacting the machine' : 'Waiting for the machine'}
          subtitle="Stay close to it"
        />
      )}
    </Card>
  );
}

/** Reads the clock on each tick, because timers pause while the app is in the background. */
function ElapsedTime({ startTimeMs }: { startTimeMs: number }): ReactElement {
  const [nowMs, setNowMs] = useState(startTimeMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text isCompact variant="header" style={styles.tabularFigures}>
      {formatDuration(nowMs - startTimeMs)}
    </Text>
  );
}

const styles = StyleSheet.create({ tabularFigures: { fontVariant: ['tabular-nums'] } });
