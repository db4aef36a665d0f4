import type { ReactElement } from 'react';
import { RowCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { formatParam, PARAM_LABELS } from '@/domain/format/describeMaintenance';
import { PARAM_NAMES, type ControllerParams } from '@/domain/maintenance';
import { useSettings } from '@/hooks/useSettings';

type ParamsCardProps = { params: ControllerParams; previousParams: ControllerParams | null };

export function ParamsCard({ params, previousParams }: ParamsCardProps): ReactElement {
  const { unitSystem } = useSettings();
  return (
    <RowCard>
      {PARAM_NAMES.map(name => (
        <ListRow
          key={name}
          title={PARAM_LABELS[name]}
          titleDetail={formatParam(params, name, unitSystem)}
          subtitle={
            previousParams && previousParams[name] !== params[name]
              ? `Was ${formatParam(previousParams, name, unitSystem)} at the visit before`
              : null
          }
        />
      ))}
    </RowCard>
  );
}
