import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/common/IconButton';
import { StatusView } from '@/components/common/StatusView';
import { SetLoader } from '@/components/laundry/SetLoader';
import { Header, HeaderStats } from '@/components/layout/Header';
import { Page } from '@/components/layout/Page';
import type { Bath } from '@/domain/bath';
import { formatTemperature } from '@/domain/format/quantities';
import { isEditable } from '@/domain/program';
import type { ProgramSet } from '@/domain/programSet';
import { calculateProgramTotals } from '@/domain/programTotals';
import { useSettings } from '@/hooks/useSettings';
import type { PageProps } from '@/navigation/routes';
import { ProgramActions } from '../../components/ProgramActions';
import { BathList } from './ui/BathList';
import { ViewOnlyDetails } from './ui/ViewOnlyDetails';

export function ProgramEditorPage({ route }: PageProps<'ProgramEditor'>): ReactElement {
  const { setId, programId } = route.params;
  return (
    <SetLoader setId={setId}>{set => <ProgramEditor set={set} programId={programId} />}</SetLoader>
  );
}

function ProgramEditor({ set, programId }: { set: ProgramSet; programId: string }): ReactElement {
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const program = set.programs.find(candidate => candidate.id === programId);

  if (!program) {
    return (
      <Page>
        <Header title="Program" subtitle={set.name} />
        <StatusView
          icon="trash-outline"
          tone="neutral"
          title="This program was deleted"
          message="Go back to its set."
        />
      </Page>
    );
  }
  return (
    <Page>
      <Header
        title={program.name}
        subtitle={`Slot ${program.slot} · ${set.name}`}
        trailing={
          <IconButton
            variant="header"
            icon="ellipsis-horizontal"
            label="Program actions"
            onPress={() => setIsMenuOpen(true)}
          />
        }>
        {isEditable(program) && <ProgramStats baths={program.baths} />}
      </Header>
      {isEditable(program) ? (
        <BathList set={set} program={program} />
      ) : (
        <ViewOnlyDetails set={set} program={program} />
      )}
      {isMenuOpen && (
        <ProgramActions
          set={set}
          program={program}
          onDeleted={navigation.goBack}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Page>
  );
}

function ProgramStats({ baths }: { baths: Bath[] }): ReactElement {
  const { unitSystem } = useSettings();
  const { bathTimeMin, peakTempC, thermalHoldMin } = calculateProgramTotals(baths);
  const stats = [
    { label: 'Bath time', value: `${bathTimeMin} min` },
    { label: 'Baths', value: String(baths.length) },
    {
      label: peakTempC > 0 ? `Peak, for ${thermalHoldMin} min` : 'Peak',
      value: formatTemperature(peakTempC, unitSystem),
    },
  ];
  return <HeaderStats stats={stats} />;
}
