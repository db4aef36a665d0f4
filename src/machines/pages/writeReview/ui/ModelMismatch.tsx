import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { RowCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { ModelChangeDetails } from '@/components/laundry/ModelChangeDetails';
import { Header } from '@/components/layout/Header';
import { BottomBar, Page, PageContent } from '@/components/layout/Page';
import { formatModelSpecs } from '@/domain/format/quantities';
import { findModelByCode, type MachineModel } from '@/domain/machineModels';
import { copySetForModel, previewModelChange } from '@/domain/modelChange';
import type { ProgramSet } from '@/domain/programSet';
import { useSettings } from '@/hooks/useSettings';
import { useSaveModelCopy } from '../../../hooks/useSaveModelCopy';

type ModelMismatchProps = { subtitle: string; set: ProgramSet; model: MachineModel };

/** Offers to save a copy of the set for the machine's model, and continues with that copy. */
export function ModelMismatch({ subtitle, set, model }: ModelMismatchProps): ReactElement {
  const navigation = useNavigation();
  const { unitSystem } = useSettings();
  const saveModelCopy = useSaveModelCopy();
  const [shouldRaiseSpins, setShouldRaiseSpins] = useState(false);
  const setModel = findModelByCode(set.modelCode);

  function saveCopy(): void {
    saveModelCopy(copySetForModel(set, model, { shouldRaiseSpins }), copy =>
      navigation.navigate('WriteReview', { setId: copy.id, originalSetId: set.id })
    );
  }

  return (
    <Page>
      <Header title="Different model" subtitle={subtitle} />
      <PageContent>
        <RowCard>
          <ListRow
            leading={<IconTile icon="albums-outline" tone="neutral" />}
            title={`The set is for ${set.modelCode}`}
            subtitle={setModel && formatModelSpecs(setModel, unitSystem)}
          />
          <ListRow
            leading={<IconTile icon="hardware-chip-outline" />}
            title={`The machine is ${model.code}`}
            subtitle={formatModelSpecs(model, unitSystem)}
          />
        </RowCard>
        <Notice
          tone="info"
          title={`A copy scaled for ${model.code} is saved and written.`}
          message="Your original set stays as it is."
        />
        <Notice
          tone="warning"
          title="Dosing times are unchanged."
          message={
            setModel?.capacityKg === model.capacityKg
              ? 'Both models have the same capacity.'
              : 'The capacity differs, so check them for this machine.'
          }
        />
        <ModelChangeDetails
          preview={previewModelChange(set, model)}
          model={model}
          shouldRaiseSpins={shouldRaiseSpins}
          onChangeRaiseSpins={setShouldRaiseSpins}
        />
      </PageContent>
      <BottomBar>
        <Button
          icon="copy-outline"
          label={`Save a copy for ${model.code}`}
          onPress={saveCopy}
          flexGrow={1}
        />
      </BottomBar>
    </Page>
  );
}
