import type { ReactElement } from 'react';
import { PageContent } from '@/components/layout/Page';
import { HIGH_LEVEL_PCT, LOW_LEVEL_PCT } from '@/domain/editing/editBaths';
import { RANGES } from '@/domain/limits';
import { encodeLevel } from '@/domain/scaling';
import { COMMON_UNITS } from '@/domain/units';
import { DrumIllustration } from '../ui/DrumIllustration';
import { NumberCard } from '../ui/NumberCard';
import { Question } from '../ui/Question';
import type { StepProps } from './stepProps';

const LEVEL_PRESETS = [
  { label: 'Low', value: LOW_LEVEL_PCT },
  { label: 'Medium', value: 50 },
  { label: 'High', value: HIGH_LEVEL_PCT },
  { label: 'Full', value: 100 },
];

export function LevelStep({ wizard, bath, model }: StepProps): ReactElement {
  return (
    <PageContent>
      <Question>How full is the drum?</Question>
      <NumberCard
        label="Water level"
        value={bath.levelPct}
        range={RANGES.levelPct}
        unit={COMMON_UNITS.percent}
        step={5}
        presets={LEVEL_PRESETS}
        illustration={<DrumIllustration levelPct={bath.levelPct} />}
        detail={model && `Controller value ${encodeLevel(bath.levelPct, model)}`}
        onChange={levelPct => wizard.updateCurrentBath({ levelPct })}
      />
    </PageContent>
  );
}
