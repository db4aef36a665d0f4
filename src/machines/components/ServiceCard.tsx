import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Pill } from '@/components/common/Pill';
import { ProgressBar } from '@/components/common/ProgressBar';
import { describeServiceDue } from '@/domain/format/describeMaintenance';
import { getServiceStatus, type MaintenanceSnapshot } from '@/domain/maintenance';

const STATUS_STYLES = {
  ok: { label: 'OK', tone: 'success', barColor: 'accent' },
  soon: { label: 'Soon', tone: 'warning', barColor: 'warningFill' },
  due: { label: 'Due', tone: 'danger', barColor: 'dangerFill' },
} as const;

export function ServiceCard({ snapshot }: { snapshot: MaintenanceSnapshot }): ReactElement {
  const { title, detail } = describeServiceDue(snapshot);
  const status = getServiceStatus(snapshot);
  const style = status === 'off' ? null : STATUS_STYLES[status];
  return (
    <Card className="py-1">
      <ListRow
        title={title}
        subtitle={detail}
        trailing={style && <Pill label={style.label} tone={style.tone} />}
      />
      {style && (
        <View className="px-4 pb-3">
          <ProgressBar
            label="Service interval used"
            fraction={snapshot.sinceService / snapshot.serviceInterval}
            color={style.barColor}
          />
        </View>
      )}
    </Card>
  );
}
