import type { ReactElement } from 'react';
import { RowCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { formatRelativeDate } from '@/domain/format/dates';
import { COUNTER_LABELS, formatCounterChange } from '@/domain/format/describeMaintenance';
import { formatNumber } from '@/domain/format/quantities';
import { COUNTER_NAMES, type MaintenanceSnapshot } from '@/domain/maintenance';

const COUNTER_ICONS = {
  programsRun: 'repeat-outline',
  workingHours: 'time-outline',
  sinceService: 'build-outline',
} as const;

type CountersCardProps = {
  snapshot: MaintenanceSnapshot;
  previousSnapshot: MaintenanceSnapshot | null;
};

export function CountersCard({ snapshot, previousSnapshot }: CountersCardProps): ReactElement {
  return (
    <RowCard>
      {COUNTER_NAMES.map(name => (
        <ListRow
          key={name}
          leading={<IconTile icon={COUNTER_ICONS[name]} />}
          title={COUNTER_LABELS[name]}
          subtitle={
            previousSnapshot &&
            `${formatCounterChange(
              snapshot[name],
              previousSnapshot[name]
            )} since ${formatRelativeDate(previousSnapshot.readAt)}`
          }
          trailing={
            <Text isCompact variant="question">
              {formatNumber(snapshot[name])}
            </Text>
          }
        />
      ))}
    </RowCard>
  );
}
