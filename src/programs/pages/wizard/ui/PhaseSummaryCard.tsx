import type { ReactElement } from 'react';
import { LinkRow } from '@/components/common/ActionRow';
import { RowCard } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { BATH_PHASES, type Bath, type BathPhase } from '@/domain/bath';
import type { ChannelAssignment } from '@/domain/channelAssignment';
import { getDoseIntervals } from '@/domain/dosing';
import { summarizeAgitation, summarizeDosing, summarizeDrain } from '@/domain/format/describeBath';
import { FILL_TYPE_LABELS, PHASE_LABELS } from '@/domain/format/labels';
import { formatTemperature } from '@/domain/format/quantities';
import { useSettings } from '@/hooks/useSettings';
import { DoseList } from '../../../components/DoseList';
import { FILL_TYPE_DETAILS } from './phaseOptions';

type PhaseSummaryCardProps = {
  bath: Bath;
  channelAssignments: ChannelAssignment[];
  onOpenPhase: (phase: BathPhase) => void;
};

export function PhaseSummaryCard({
  bath,
  channelAssignments,
  onOpenPhase,
}: PhaseSummaryCardProps): ReactElement {
  const { unitSystem } = useSettings();
  const summaries: Record<BathPhase, { icon: IconName; title: string }> = {
    fill: { icon: FILL_TYPE_DETAILS[bath.fillType].icon, title: FILL_TYPE_LABELS[bath.fillType] },
    level: { icon: 'water-outline', title: `${bath.levelPct}%` },
    temperature: { icon: 'thermometer-outline', title: formatTemperature(bath.tempC, unitSystem) },
    agitation: {
      icon: 'sync-outline',
      title: `${summarizeAgitation(bath)} · ${bath.durationMin} min`,
    },
    dosing: { icon: 'flask-outline', title: summarizeDosing(bath.dosing) },
    drain: {
      icon: 'funnel-outline',
      title: summarizeDrain(bath),
    },
  };
  return (
    <RowCard>
      {BATH_PHASES.map(phase => (
        <LinkRow
          key={phase}
          {...summaries[phase]}
          subtitle={PHASE_LABELS[phase]}
          onPress={() => onOpenPhase(phase)}>
          {phase === 'dosing' && (
            <DoseList
              doses={getDoseIntervals(bath.dosing)}
              channelAssignments={channelAssignments}
            />
          )}
        </LinkRow>
      ))}
    </RowCard>
  );
}
