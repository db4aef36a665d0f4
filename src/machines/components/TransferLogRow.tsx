import type { ReactElement } from 'react';
import { RowCard } from '@/components/common/Card';
import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { Pill } from '@/components/common/Pill';
import { formatDayAndTime } from '@/domain/format/dates';
import {
  formatTransferOutcome,
  formatTransferTitle,
  TRANSFER_STATE_LABELS,
} from '@/domain/format/describeTransferLog';
import { joinDetails } from '@/domain/format/quantities';
import type { TransferLog } from '@/domain/transferLog';

const STATE_TONES = {
  pending: 'neutral',
  running: 'info',
  done: 'success',
  failed: 'danger',
  cancelled: 'neutral',
} as const;

type TransferLogRowProps = Pick<ListRowProps, 'leading' | 'subtitle' | 'children'> & {
  log: TransferLog;
};

export function TransferLogRow({ log, ...props }: TransferLogRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      title={formatTransferTitle(log)}
      trailing={<Pill label={TRANSFER_STATE_LABELS[log.state]} tone={STATE_TONES[log.state]} />}
    />
  );
}

/** The transfers of one machine. */
export function TransferLogCard({ logs }: { logs: TransferLog[] }): ReactElement {
  return (
    <RowCard>
      {logs.map(log => (
        <TransferLogRow
          key={log.id}
          log={log}
          subtitle={joinDetails([formatDayAndTime(log.startedAt), formatTransferOutcome(log)])}
        />
      ))}
      {logs.length === 0 && (
        <ListRow
          title="No transfers yet"
          titleColor="textMuted"
          subtitle="What this phone writes or reads appears here."
        />
      )}
    </RowCard>
  );
}
