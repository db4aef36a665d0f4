import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { Button } from '@/components/common/Button';
import { Card, CardSegment } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { SectionTitle } from '@/components/common/SectionTitle';
import { ChemicalChecksNotice } from '@/components/laundry/ChemicalChecksNotice';
import { BottomBar } from '@/components/layout/Page';
import {
  getLongPressDragProps,
  ReorderableList,
  type ReorderableRow,
} from '@/components/layout/ReorderableList';
import type { Bath } from '@/domain/bath';
import { getDoseIntervals } from '@/domain/dosing';
import { moveBath } from '@/domain/editing/editBaths';
import { PROGRAM_FULL_MESSAGE } from '@/domain/format/labels';
import { joinDetails } from '@/domain/format/quantities';
import { MAX_BATH_COUNT } from '@/domain/limits';
import type { EditableProgram } from '@/domain/program';
import type { ProgramSet } from '@/domain/programSet';
import { validateBaths } from '@/domain/validation/validateProgram';
import { appendBath, createEditDraft, type WizardStep } from '@/domain/wizardDraft';
import { BathRow } from '../../../components/BathRow';
import { DoseList } from '../../../components/DoseList';
import { IssueNotices } from '../../../components/IssueNotices';
import { TimelineChart } from '../../../components/timeline/TimelineChart';
import { useUpdateBaths } from '../../../hooks/useUpdateBaths';
import { BathActions } from './BathActions';
import { TotalsCard } from './TotalsCard';

export function BathList({
  set,
  program,
}: {
  set: ProgramSet;
  program: EditableProgram;
}): ReactElement {
  const navigation = useNavigation();
  const updateBaths = useUpdateBaths(program);
  const [menuBath, setMenuBath] = useState<Bath | null>(null);
  const { baths } = program;
  const isProgramFull = baths.length === MAX_BATH_COUNT;

  function addBath(): void {
    navigation.navigate('Wizard', { draft: appendBath(createEditDraft(program, 0, 'fill')) });
  }

  // Stable callbacks let the list re-render only the rows whose bath changed.
  const openBath = useLatestCallback((bathIndex: number, step: WizardStep) =>
    navigation.navigate('Wizard', { draft: createEditDraft(program, bathIndex, step) })
  );
  const renderRow = useCallback(
    (row: ReorderableRow<Bath>) => (
      <CardSegment isFirst={row.index === 0} isLast={row.index === baths.length - 1}>
        <BathRow
          bath={row.item}
          onPress={() => openBath(row.index, 'review')}
          pressableProps={getLongPressDragProps(row)}
          accessory={
            <IconButton
              icon="ellipsis-vertical"
              label={`Actions for bath ${row.index + 1}`}
              onPress={() => setMenuBath(row.item)}
            />
          }>
          <DoseList
            doses={getDoseIntervals(row.item.dosing)}
            channelAssignments={set.channelAssignments}
          />
        </BathRow>
      </CardSegment>
    ),
    [baths.length, openBath, set.channelAssignments]
  );

  const header = (
    <>
      <Card>
        <TimelineChart baths={baths} />
      </Card>
      <IssueNotices
        issues={validateBaths(baths, set)}
        baths={baths}
        onOpenIssue={issue => openBath(issue.bathIndex, issue.phase)}
      />
      <ChemicalChecksNotice set={set} baths={baths} />
      <SectionTitle
        title="Baths"
        detail={joinDetails([
          baths.length > 1 ? 'Hold to reorder' : null,
          `${baths.length} of ${MAX_BATH_COUNT}`,
        ])}
      />
    </>
  );
  return (
    <>
      <ReorderableList
        items={baths}
        initialRowCount={2}
        renderRow={renderRow}
        onMove={(fromIndex, toIndex) =>
          updateBaths(storedBaths => moveBath(storedBaths, fromIndex, toIndex))
        }
        header={header}
        footer={<TotalsCard baths={baths} channelAssignments={set.channelAssignments} />}
      />
      <BottomBar hint={isProgramFull ? PROGRAM_FULL_MESSAGE : null}>
        <Button
          icon="add"
          label="Add bath"
          isDisabled={isProgramFull}
          onPress={addBath}
          flexGrow={1}
        />
      </BottomBar>
      {menuBath && (
        <BathActions program={program} bath={menuBath} onClose={() => setMenuBath(null)} />
      )}
    </>
  );
}
