import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CardSegment } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { NumberBadge } from '@/components/common/NumberBadge';
import { getLongPressDragProps, type ReorderableRow } from '@/components/layout/ReorderableList';
import { summarizeProgram } from '@/domain/format/describeSet';
import { MAX_PROGRAM_COUNT, SLOTS } from '@/domain/limits';
import type { Program } from '@/domain/program';
import type { ValidationContext } from '@/domain/validation/validationIssue';
import { createNewProgramDraft } from '@/domain/wizardDraft';
import { ProgramStatus } from '../../../components/ProgramStatus';

type SlotRowProps = {
  row: ReorderableRow<Program | null>;
  setId: string;
  context: ValidationContext;
  onOpenMenu: (program: Program) => void;
};

export function SlotRow({ row, setId, context, onOpenMenu }: SlotRowProps): ReactElement {
  const navigation = useNavigation();
  const program = row.item;
  const slot = SLOTS[row.index];
  return (
    <CardSegment isFirst={slot === 1} isLast={slot === MAX_PROGRAM_COUNT}>
      {program ? (
        <ListRow
          leading={<NumberBadge value={slot} />}
          title={program.name}
          subtitle={summarizeProgram(program, context)}
          trailing={<ProgramStatus program={program} isValid={program.valid} />}
          accessory={
            <IconButton
              icon="ellipsis-vertical"
              label={`Actions for ${program.name}`}
              onPress={() => onOpenMenu(program)}
            />
          }
          onPress={() => navigation.navigate('ProgramEditor', { setId, programId: program.id })}
          pressableProps={getLongPressDragProps(row)}
        />
      ) : (
        <ListRow
          leading={<NumberBadge value={slot} variant="empty" />}
          title="New program"
          titleColor="textMuted"
          trailing={<Icon name="add" size={20} color="textMuted" />}
          onPress={() =>
            navigation.navigate('Wizard', { draft: createNewProgramDraft(setId, slot) })
          }
          pressableProps={{ 'aria-label': `Slot ${slot}, New program` }}
        />
      )}
    </CardSegment>
  );
}
