import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LinkRow } from '@/components/common/ActionRow';
import { Card } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { SectionTitle } from '@/components/common/SectionTitle';
import { getDeviceName, type Device } from '@/domain/device';
import { summarizeDevice } from '@/domain/format/describeDevice';
import { describeServiceDue } from '@/domain/format/describeMaintenance';
import { formatCount } from '@/domain/format/quantities';
import { getServiceStatus } from '@/domain/maintenance';
import { useRepositories } from '@/hooks/useRepositories';
import { StoredListPage } from '../../components/StoredListPage';
import { useDeviceRecord } from '../../hooks/useDeviceRecord';

const SERVICE_TONES = { off: 'neutral', ok: 'success', soon: 'warning', due: 'danger' } as const;

export function MachinesListPage(): ReactElement {
  const { devices: repository } = useRepositories();
  return (
    <StoredListPage
      title="Machines"
      subtitle="As of your last visit"
      repository={repository}
      renderItem={(device, index, devices) => (
        <View className="gap-3 pb-3">
          {index === 0 && (
            <SectionTitle title={formatCount(devices.length, 'machine')} detail="Latest first" />
          )}
          <MachineCard device={device} />
        </View>
      )}
      emptyState={{
        icon: 'hardware-chip-outline',
        title: 'No machines yet',
        message: 'Each washer that you connect to is kept here, with its counters and transfers.',
      }}
      errorTitle="Your machines can’t be listed"
    />
  );
}

function MachineCard({ device }: { device: Device }): ReactElement {
  const navigation = useNavigation();
  const { snapshot } = useDeviceRecord(device.id);
  return (
    <Card className="py-1">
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
