import { fromBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { NumberBadge } from '@/components/common/NumberBadge';
import { Pill } from '@/components/common/Pill';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Text } from '@/components/common/Text';
import { BottomBar, PageContent } from '@/components/layout/Page';
import { convertToEditable, parseViewOnlyProgram } from '@/controller/record/decodeProgram';
import { bathSchema } from '@/domain/bath';
import type { DecodedBath } from '@/domain/decodedBath';
import { formatBathFields } from '@/domain/format/describeBath';
import { SET_FULL_MESSAGE, VIEW_ONLY_LABEL } from '@/domain/format/labels';
import { formatCount } from '@/domain/format/quantities';
import type { EditableContent, ViewOnlyProgram } from '@/domain/program';
import { listFreeSlots, type ProgramSet } from '@/domain/programSet';
import { createNewProgramDraft } from '@/domain/wizardDraft';
import { useSettings } from '@/hooks/useSettings';

export function ViewOnlyDetails({
  set,
  program,
}: {
  set: ProgramSet;
  program: ViewOnlyProgram;
}): ReactElement {
  const navigation = useNavigation();
  const decodedProgram = parseViewOnlyProgram(program);
  const editableCopy = decodedProgram && convertToEditable(decodedProgram, program.slot);
  const freeSlots = listFreeSlots(set);
  const record = fromBase64(program.rawRecord);

  function editCopy({ name, baths }: EditableContent): void {
    const draft = createNewProgramDraft(set.id, freeSlots[0]);
    navigation.navigate('Wizard', {
      draft: { ...draft, name, baths, step: 'review' },
      isUnsaved: true,
    });
  }

  return (
    <>
      <PageContent>
        <Notice
          tone={program.valid ? 'info' : 'warning'}
          title={`${VIEW_ONLY_LABEL}.`}
          message={`This program uses values that the app can’t edit. It is written back exactly as it was read, and only to model ${program.modelCode}.`}
        />
        {decodedProgram?.baths.map(bath => (
          <DecodedBathCard key={bath.index} bath={bath} set={set} />
        ))}
        <SectionTitle title="Raw record" detail={formatCount(record.length, 'byte')} />
        <Card>
          <Text selectable variant="caption">
            {toHex(record).replace(/../g, '$& ')}
          </Text>
        </Card>
      </PageContent>
      {editableCopy && (
        <BottomBar hint={freeSlots.length === 0 ? SET_FULL_MESSAGE : null}>
          <Button
            icon="copy-outline"
            label="Edit a copy"
            isDisabled={freeSlots.length === 0}
            onPress={() => editCopy(editableCopy)}
            flexGrow={1}
          />
        </BottomBar>
      )}
    </>
  );
}

function DecodedBathCard({ bath, set }: { bath: DecodedBath; set: ProgramSet }): ReactElement {
  const { unitSystem } = useSettings();
  const fields = formatBathFields(bath, { unitSystem, channelAssignments: set.channelAssignments });
  return (
    <Card className="gap-1.5 p-4">
      <View className="mb-1 flex-row items-center gap-3">
        <NumberBadge variant="muted" value={bath.index + 1} />
        <Text role="heading" variant="title" className="flex-1">
          {bath.name}
        </Text>
        {!bathSchema.safeParse(bath).success && (
          <Pill tone="warning" icon="warning" label="Unsupported" />
        )}
      </View>
      {[...fields].map(([label, value]) => (
        <View key={label} accessible className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption">{label}</Text>
          <Text variant="captionStrong">{value}</Text>
        </View>
      ))}
    </Card>
  );
}
