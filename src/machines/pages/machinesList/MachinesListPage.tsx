import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { LinkRow } from '@/components/common/ActionRow';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { SectionTitle } from '@/components/common/SectionTitle';
import { LoadingView, StatusView } from '@/components/common/StatusView';
import { StorageErrorView } from '@/components/common/StorageErrorView';
import { BrandMark } from '@/components/laundry/BrandMark';
import { Header } from '@/components/layout/Header';
import { Page, PAGE_SCROLL_PROPS } from '@/components/layout/Page';
import { getDeviceName, type Device } from '@/domain/device';
import { describeServiceDue, summarizeDevice } from '@/domain/format/describeMaintenance';
import { formatCount } from '@/domain/format/quantities';
import { getServiceStatus } from '@/domain/maintenance';
import { useAction } from '@/hooks/useAction';
import { useRepositories } from '@/hooks/useRepositories';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useDeviceRecord } from '../../hooks/useDeviceRecord';

const SERVICE_TONES = { off: 'neutral', ok: 'success', soon: 'warning', due: 'danger' } as const;

export function MachinesListPage(): ReactElement {
  const navigation = useNavigation();
  const repository = useRepositories().devices;
  const devices = useStoredValue(repository);
  const clearDevices = useAction(() => repository.replaceValue([]));

  return (
    <Page>
      <Header title="Machines" subtitle="As of your last visit" leading={<BrandMark />} />
      {devices.isPending && <LoadingView />}
      {devices.isError && (
        <StorageErrorView
          title="Your machines can’t be listed"
          onRetry={devices.refetch}
          onClear={clearDevices}
        />
      )}
      {devices.isSuccess && (
        <FlatList
          {...PAGE_SCROLL_PROPS}
          data={devices.data}
          renderItem={({ item }) => <MachineCard device={item} />}
          ListHeaderComponent={
            devices.data.length > 0 ? (
              <View className="pb-3">
                <SectionTitle
                  title={formatCount(devices.data.length, 'machine')}
                  detail="Latest first"
                />
              </View>
            ) : null
          }
          ListEmptyComponent={
            <StatusView
              icon="hardware-chip-outline"
              title="No machines yet"
              message="Each washer that you connect to is kept here, with its counters and transfers.">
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

function MachineCard({ device }: { device: Device }): ReactElement {
  const navigation = useNavigation();
  const { snapshot } = useDeviceRecord(device.id);
  return (
    <Card className="mb-3 py-1">
      <LinkRow
        icon="hardware-chip-outline"
        title={getDeviceName(device)}
        subtitle={summarizeDevice(device)}
        onPress={() => navigation.navigate('MachineRecord', { deviceId: device.id })}>
        {snapshot && (
          <View className="mt-1.5 items-start">
            <Pill
              tone={SERVICE_TONES[getServiceStatus(snapshot)]}
              label={describeServiceDue(snapshot).title}
            />
          </View>
        )}
      </LinkRow>
    </Card>
  );
}
