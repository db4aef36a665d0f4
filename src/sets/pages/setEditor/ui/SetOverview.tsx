import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { LinkRow } from '@/components/common/ActionRow';
import { Button } from '@/components/common/Button';
import { RowCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SectionTitle } from '@/components/common/SectionTitle';
import { ChemicalChecksNotice } from '@/components/laundry/ChemicalChecksNotice';
import { SetModelSheet } from '@/components/laundry/SetModelSheet';
import { SET_FULL_MESSAGE } from '@/domain/format/labels';
import { formatModelSpecs } from '@/domain/format/quantities';
import { CHANNEL_COUNT, MAX_PROGRAM_COUNT } from '@/domain/limits';
import { findModelByCode } from '@/domain/machineModels';
import { listBaths } from '@/domain/program';
import { listFreeSlots, type ProgramSet } from '@/domain/programSet';
import { createNewProgramDraft } from '@/domain/wizardDraft';
import { useShowToast } from '@/hooks/overlay.store';
import { useSettings } from '@/hooks/useSettings';
import { DraftNotices } from '../../../components/DraftNotices';

/** Such a note is shown in full here, and not in the header. */
export function hasLongSiteNote({ siteNote }: ProgramSet): boolean {
  return siteNote.length > 40 || siteNote.includes('\n');
}

/** The part of the Set editor above its slots. */
export function SetOverview({ set }: { set: ProgramSet }): ReactElement {
  const navigation = useNavigation();
  const { unitSystem } = useSettings();
  const showToast = useShowToast();
  const [isModelSheetOpen, setIsModelSheetOpen] = useState(false);
  const closeModelSheet = (): void => setIsModelSheetOpen(false);
  const model = findModelByCode(set.modelCode);
  const freeSlot = listFreeSlots(set).at(0);

  function handleNewProgram(): void {
    if (freeSlot) {
      navigation.navigate('Wizard', { draft: createNewProgramDraft(set.id, freeSlot) });
    } else {
      showToast(SET_FULL_MESSAGE);
    }
  }

  return (
    <>
      <DraftNotices sets={[set]} />
      <RowCard>
        {hasLongSiteNote(set) && (
          <ListRow
            leading={<IconTile icon="location-outline" />}
            title="Site note"
            subtitle={set.siteNote}
          />
        )}
        <LinkRow
          icon="hardware-chip-outline"
          tone={model ? 'accent' : 'warning'}
          title={model?.code ?? 'Choose machine model'}
          subtitle={
            model ? formatModelSpecs(model, unitSystem) : 'Speeds and levels are scaled for it'
          }
          onPress={() => setIsModelSheetOpen(true)}
        />
        <LinkRow
          icon="flask-outline"
          title="Chemicals"
          subtitle={`${set.channelAssignments.length} of ${CHANNEL_COUNT} channels named`}
          onPress={() => navigation.navigate('Chemicals', { setId: set.id })}
        />
        {freeSlot !== undefined && (
          <LinkRow
            icon="grid-outline"
            title="Add from templates"
            subtitle="Ten ready-made programs"
            onPress={() => navigation.navigate('Templates', { setId: set.id })}
          />
        )}
      </RowCard>
      <ChemicalChecksNotice set={set} baths={listBaths(set.programs)} />
      <SectionTitle title={`Programs · ${set.programs.length}/${MAX_PROGRAM_COUNT}`}>
        <Button size="small" icon="add" label="New program" onPress={handleNewProgram} />
      </SectionTitle>
      {isModelSheetOpen && (
        <SetModelSheet set={set} onSaved={closeModelSheet} onClose={closeModelSheet} />
      )}
    </>
  );
}
