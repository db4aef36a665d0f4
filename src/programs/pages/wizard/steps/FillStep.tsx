import type { ReactElement } from 'react';
import { RowCard } from '@/components/common/Card';
import { OptionTiles } from '@/components/common/OptionTiles';
import { SectionTitle } from '@/components/common/SectionTitle';
import { PageContent } from '@/components/layout/Page';
import { BathRow } from '../../../components/BathRow';
import { BathPresetTiles } from '../ui/BathPresetTiles';
import { FILL_TYPE_OPTIONS } from '../ui/phaseOptions';
import { Question } from '../ui/Question';
import type { StepProps } from './stepProps';

export function FillStep({ wizard, bath, set }: StepProps): ReactElement {
  const earlierBaths = wizard.draft.baths.slice(0, bath.index);
  return (
    <PageContent>
      <Question>Which water fills this bath?</Question>
      <OptionTiles
        label="Fill type"
        options={FILL_TYPE_OPTIONS}
        selectedValue={bath.fillType}
        onChange={fillType => wizard.updateCurrentBath({ fillType })}
      />
      <SectionTitle title="Or use a preset" detail="Fills in the whole bath" />
      <BathPresetTiles set={set} onApply={wizard.applyPreset} />
      {earlierBaths.length > 0 && (
        <>
          <SectionTitle title="Program so far" />
          <RowCard>
            {earlierBaths.map(earlierBath => (
              <BathRow key={earlierBath.index} bath={earlierBath} />
            ))}
          </RowCard>
        </>
      )}
    </PageContent>
  );
}
