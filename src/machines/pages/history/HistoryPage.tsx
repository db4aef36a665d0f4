import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardSegment } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Text } from '@/components/common/Text';
import { formatDay, formatTime } from '@/domain/format/dates';
import { formatTransferDuration, formatTransferOutcome } from '@/domain/format/describeTransferLog';
import { joinDetails } from '@/domain/format/quantities';
import type { TransferLog } from '@/domain/transferLog';
import { useRepositories } from '@/hooks/useRepositories';
import { StoredListPage } from '../../components/StoredListPage';
import { TransferLogRow } from '../../components/TransferLogRow';
import { useDeviceRecord } from '../../hooks/useDeviceRecord';

const DIRECTION_ICONS = {
  write: 'arrow-up-circle-outline',
  read: 'arrow-down-circle-outline',
  params: 'build-outline',
} as const;

export function HistoryPage(): ReactElement {
  const { logs: repository } = useRepositories();
  return (
    <StoredListPage
      title="History"
      subtitle="Transfers from this phone"
      repository={repository}
      renderItem={(log, index, logs) => (
        <HistoryRow
          log={log}
          isFirstOfDay={!isOnSameDay(log, logs[index - 1])}
          isLastOfDay={!isOnSameDay(log, logs[index + 1])}
        />
      )}
      emptyState={{
        icon: 'time-outline',
        title: 'No transfers yet',
        message: 'Every write, read and parameter change is listed here with its result.',
      }}
      errorTitle="The history can’t be read"
    />
  );
}

type HistoryRowProps = { log: TransferLog; isFirstOfDay: boolean; isLastOfDay: boolean };

function HistoryRow({ log, isFirstOfDay, isLastOfDay }: HistoryRowProps): ReactElement {
  const machineName = useDeviceRecord(log.deviceId).device?.label ?? log.deviceName;
  return (
    <View className={`gap-3 ${isLastOfDay ? 'pb-4' : ''}`}>
      {isFirstOfDay && <SectionTitle title={formatDay(log.startedAt)} />}
      <CardSegment isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <TransferLogRow
          log={log}
          leading={<IconTile icon={DIRECTION_ICONS[log.direction]} />}
          subtitle={`${formatTime(log.startedAt)} · ${machineName}`}>
          <Text variant="caption">
            {joinDetails([formatTransferOutcome(log), formatTransferDuration(log)])}
          </Text>
        </TransferLogRow>
      </CardSegment>
    </View>
  );
}

function isOnSameDay(log: TransferLog, otherLog: TransferLog | undefined): boolean {
  return otherLog !== undefined && isSameDay(log.startedAt, otherLog.startedAt);
}
