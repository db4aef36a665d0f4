import type { ReactElement } from 'react';
import { Notice } from '@/components/common/Notice';
import type { ChannelAssignment } from '@/domain/channelAssignment';
import { CHEMICAL_TYPE_LABELS } from '@/domain/format/labels';
import { formatQuantity } from '@/domain/format/quantities';
import { findChemicalAssignment } from '@/domain/templates/applyPresets';
import { DOSE_TIME_BASIS, type PresetChemical } from '@/domain/templates/bathPresets';
import { UNITS } from '@/domain/units';
import { useSettings } from '@/hooks/useSettings';

type PresetNoticesProps = { chemicals: PresetChemical[]; channelAssignments: ChannelAssignment[] };

/** Names the chemicals that have no channel, and gives the basis of the starting dosing times. */
export function PresetNotices({ chemicals, channelAssignments }: PresetNoticesProps): ReactElement {
  const units = UNITS[useSettings().unitSystem];
  const missingChemicals = chemicals.filter(
    chemical => !findChemicalAssignment(channelAssignments, chemical)
  );
  const missingNames = missingChemicals.map(chemical =>
    CHEMICAL_TYPE_LABELS[chemical].toLowerCase()
  );
  const load = formatQuantity(DOSE_TIME_BASIS.loadKg, units.mass);
  const flowRate = formatQuantity(DOSE_TIME_BASIS.flowRateMlPerMin, units.flowRate);
  return (
    <>
      {missingChemicals.length > 0 && (
        <Notice
          tone="warning"
          title={`No channel carries ${missingNames.join(' or ')}.`}
          message="It is left out of the dosing."
        />
      )}
      {chemicals.length > missingChemicals.length && (
        <Notice
          tone="info"
          title="Dosing times are estimates"
          message={`for a ${load} load and ${flowRate} pumps. Adjust them to your products and water.`}
        />
      )}
    </>
  );
}
