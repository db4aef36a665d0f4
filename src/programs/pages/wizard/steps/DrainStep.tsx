import { useState, type ReactElement } from 'react';
import { RowCard } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { NumberRow } from '@/components/common/NumberRow';
import { OptionTiles } from '@/components/common/OptionTiles';
import { PageContent } from '@/components/layout/Page';
import { isSpinDrain, type DrainType } from '@/domain/bath';
import { createDrain } from '@/domain/editing/editBaths';
import { RANGES } from '@/domain/limits';
import { COMMON_UNITS } from '@/domain/units';
import { DRAIN_TYPE_OPTIONS } from '../ui/phaseOptions';
import { Question } from '../ui/Question';
import { SpeedRow } from '../ui/SpeedRow';
import type { StepProps } from './stepProps';

export function DrainStep({ wizard, bath, model, issueNotices }: StepProps): ReactElement {
  const [initialBath] = useState(bath);

  /** Returning to the drain type that the page opened with restores its spin. */
  function selectDrainType(drainType: DrainType): void {
    wizard.updateCurrentBath(
      drainType === initialBath.drainType ? initialBath : createDrain(drainType, model)
    );
  }

  return (
    <PageContent>
      <Question>How does this bath end?</Question>
      <OptionTiles
        label="Drain type"
        options={DRAIN_TYPE_OPTIONS}
        selectedValue={bath.drainType}
        onChange={selectDrainType}
      />
      {isSpinDrain(bath.drainType) && (
        <RowCard key={bath.drainType}>
          <SpeedRow
            label="Spin speed"
            rpm={bath.spinRpm ?? 0}
            step={50}
            model={model}
            onChange={spinRpm => wizard.updateCurrentBath({ spinRpm })}
          />
          <NumberRow
            label="Spin time"
            value={bath.spinDurationMin ?? 0}
            range={RANGES.spinDurationMin}
            unit={COMMON_UNITS.minutes}
            step={1}
            onChange={spinDurationMin => wizard.updateCurrentBath({ spinDurationMin })}
          />
        </RowCard>
      )}
      {issueNotices}
      {bath.drainType === 'normal' && (
        <Notice
          tone="info"
          title="The linen stays wet."
          message="A low spin carries less chemical into the next bath. A program usually ends with a high spin."
        />
      )}
      {bath.drainType === 'noDrain' && (
        <Notice
          tone="info"
          title="The next bath starts in this water,"
          message="with any chemicals that are in it."
        />
      )}
    </PageContent>
  );
}
