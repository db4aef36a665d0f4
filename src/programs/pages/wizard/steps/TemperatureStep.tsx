import type { ReactElement } from 'react';
import { PageContent } from '@/components/layout/Page';
import { RANGES } from '@/domain/limits';
import { getHeatingUnit } from '@/domain/units';
import { useSettings } from '@/hooks/useSettings';
import { NumberCard } from '../ui/NumberCard';
import { Question } from '../ui/Question';
import { TemperatureGauge } from '../ui/TemperatureGauge';
import type { StepProps } from './stepProps';

const TEMPERATURE_PRESETS = [
  { label: 'No heat', value: 0, caption: 'Off' },
  { label: 'Warm', value: 40 },
  { label: 'Hot', value: 60 },
  { label: 'Very hot', value: 75 },
];

export function TemperatureStep({ wizard, bath, issueNotices }: StepProps): ReactElement {
  const { unitSystem } = useSettings();
  return (
    <PageContent>
      <Question>How hot is the water?</Question>
      <NumberCard
        label="Temperature"
        value={bath.tempC}
        range={RANGES.tempC}
        unit={getHeatingUnit(unitSystem)}
        step={1}
        presets={TEMPERATURE_PRESETS}
        illustration={<TemperatureGauge tempC={bath.tempC} />}
        detail={bath.tempC === 0 ? 'The heater stays off' : null}
        onChange={tempC => wizard.updateCurrentBath({ tempC })}
      />
      {issueNotices}
    </PageContent>
  );
}
