import type { ReactElement } from 'react';
import { RowCard } from '@/components/common/Card';
import { NumberRow } from '@/components/common/NumberRow';
import { OptionTiles } from '@/components/common/OptionTiles';
import { PageContent } from '@/components/layout/Page';
import { RANGES } from '@/domain/limits';
import { COMMON_UNITS } from '@/domain/units';
import { AGITATION_OPTIONS } from '../ui/phaseOptions';
import { Question } from '../ui/Question';
import { SpeedRow } from '../ui/SpeedRow';
import type { StepProps } from './stepProps';

export function AgitationStep({ wizard, bath, model, issueNotices }: StepProps): ReactElement {
  return (
    <PageContent>
      <Question>How does the drum move?</Question>
      <OptionTiles
        label="Agitation profile"
        options={AGITATION_OPTIONS}
        selectedValue={bath.agitationId}
        onChange={agitationId => wizard.updateCurrentBath({ agitationId })}
      />
      <RowCard>
        <SpeedRow
          label="Wash speed"
          rpm={bath.rpmWash}
          step={5}
          model={model}
          onChange={rpmWash => wizard.updateCurrentBath({ rpmWash })}
        />
        <NumberRow
          label="Bath time"
          value={bath.durationMin}
          range={RANGES.durationMin}
          unit={COMMON_UNITS.minutes}
          step={1}
          onChange={durationMin => wizard.updateCurrentBath({ durationMin })}
        />
      </RowCard>
      {issueNotices}
    </PageContent>
  );
}
