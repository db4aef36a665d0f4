import type { ReactElement } from 'react';
import { Notice, type NoticeProps } from '@/components/common/Notice';
import { getErrorCode } from '@/controller/controllerError';
import { formatParam, PARAM_LABELS } from '@/domain/format/describeMaintenance';
import { findChangedParams, type ControllerParams } from '@/domain/maintenance';
import type { UnitSystem } from '@/domain/units';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSettings } from '@/hooks/useSettings';
import { ERROR_TEXTS } from '../../../components/errorTexts';

type SaveOutcomeNoticeProps = {
  /** Null if the save succeeded. */
  error: Error | null;
  params: ControllerParams;
  readBackParams: ControllerParams;
};

export function SaveOutcomeNotice(props: SaveOutcomeNoticeProps): ReactElement {
  const notice = describeOutcome(props, useSettings().unitSystem);
  useAnnouncement(`${notice.title} ${notice.message}`);
  return <Notice isCompact {...notice} />;
}

function describeOutcome(
  { error, params, readBackParams }: SaveOutcomeNoticeProps,
  unitSystem: UnitSystem
): NoticeProps {
  if (!error) {
    return {
      tone: 'success',
      title: 'Saved and read back.',
      message: 'The machine confirms these values.',
    };
  }
  const errorCode = getErrorCode(error);
  const { title, advice } = ERROR_TEXTS[errorCode];
  if (errorCode === 'VERIFICATION_FAILED') {
    const mismatches = findChangedParams(params, readBackParams).map(
      name =>
        `${PARAM_LABELS[name]} is ${formatParam(
          readBackParams,
          name,
          unitSystem
        )}, not ${formatParam(params, name, unitSystem)}.`
    );
    return { tone: 'danger', title: `${title}.`, message: [...mismatches, advice].join(' ') };
  }
  const machineState =
    errorCode === 'MACHINE_RUNNING' ? 'Nothing was saved.' : 'The change is not confirmed.';
  return { tone: 'danger', title: `${title}.`, message: `${machineState} ${advice}` };
}
