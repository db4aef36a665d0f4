import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount, formatRpm } from '@/domain/format/quantities';
import type { MachineModel } from '@/domain/machineModels';
import type { ModelChangePreview } from '@/domain/modelChange';
import { Notice } from '../common/Notice';
import { SwitchRow } from '../common/Switch';
import { ClampWarning } from './ClampWarning';

type ModelChangeDetailsProps = {
  preview: ModelChangePreview;
  model: MachineModel;
  shouldRaiseSpins: boolean;
  onChangeRaiseSpins: (shouldRaiseSpins: boolean) => void;
};

/** What changing a set's model does to its programs. */
export function ModelChangeDetails({
  preview,
  model,
  shouldRaiseSpins,
  onChangeRaiseSpins,
}: ModelChangeDetailsProps): ReactElement {
  const { clampedSpeeds, raisableSpins, invalidatedPrograms } = preview;
  return (
    <>
      {invalidatedPrograms.length > 0 && (
        <Notice
          tone="warning"
          title="View-only programs can’t be rescaled."
          message={`Transfers will skip ${invalidatedPrograms
            .map(program => program.name)
            .join(', ')}.`}
        />
      )}
      {raisableSpins.length > 0 && (
        <View className="rounded-card border border-border bg-surface">
          <SwitchRow
            title={`Raise top spins to ${formatRpm(model.maxRpm)}`}
            subtitle={`${formatCount(
              raisableSpins.length,
              'spin'
            )} at the old maximum of ${formatRpm(raisableSpins[0].oldRpm)}`}
            isOn={shouldRaiseSpins}
            onChange={onChangeRaiseSpins}
          />
        </View>
      )}
      <ClampWarning changes={clampedSpeeds} model={model} />
    </>
  );
}
