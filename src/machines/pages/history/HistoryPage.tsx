import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { CardSegment } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { SectionTitle } from '@/components/common/SectionTitle';
import { LoadingView, StatusView } from '@/components/common/StatusView';
import { StorageErrorView } from '@/components/common/StorageErrorView';
import { Text } from '@/components/common/Text';
import { BrandMark } from '@/components/laundry/BrandMark';
import { Header } from '@/components/layout/Header';
import { Page, PAGE_SCROLL_PROPS } from '@/components/layout/Page';
import { formatDay, formatTime } from '@/domain/format/dates';
import { formatTransferDuration, formatTransferOutcome } from '@/domain/format/describeTransferLog';
import { joinDetails } from '@/domain/format/quantities';
import type { TransferLog } from '@/domain/transferLog';
import { useAction } from '@/hooks/useAction';
import { useRepositories } from '@/hooks/useRepositories';
import { useStoredValue } from '@/hooks/useStoredValue';
import { TransferLogRow } from '../../components/TransferLogRow';
import { useDeviceRecord } from '../../hooks/useDeviceRecord';

const DIRECTION_ICONS = {
  write: 'arrow-up-circle-outline',
  read: 'arrow-down-circle-outline',
  params: 'build-outline',
} as const;

export function HistoryPage(): ReactElement {
  const navigation = useNavigation();
  const repository = useRepositories().logs;
  const logs = useStoredValue(repository);
  const clearLogs = useAction(() => repository.replaceValue([]));

  return (
    <Page>
      <Header title="History" subtitle="Transfers from this phone" leading={<BrandMark />} />
      {logs.isPending && <LoadingView />}
      {logs.isError && (
        <StorageErrorView
          title="The history can’t be read"
          onRetry={logs.refetch}
          onClear={clearLogs}
        />
      )}
      {logs.isSuccess && (
        <FlatList
          {...PAGE_SCROLL_PROPS}
          data={logs.data}
          renderItem={({ item, index }) => (
            <HistoryRow
              log={item}
              isFirstOfDay={!isOnSameDay(item, logs.data[index - 1])}
              isLastOfDay={!isOnSameDay(item, logs.data[index + 1])}
            />
          )}
          ListEmptyComponent={
            <StatusView
              icon="time-outline"
              title="No transfers yet"
              message="Every write, read and parameter change is listed here with its result.">
              <Button
                icon="bluetooth"
                label="Connect to machine"
                onPress={() => navigation.navigate('Connect', {})}
              />
            </StatusView>
          }
        />
      )}
    </Page>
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
