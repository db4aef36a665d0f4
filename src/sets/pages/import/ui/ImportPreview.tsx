import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Card, CardSegment, RowCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { NumberBadge } from '@/components/common/NumberBadge';
import { Pill } from '@/components/common/Pill';
import { SectionTitle } from '@/components/common/SectionTitle';
import { ClampWarning } from '@/components/laundry/ClampWarning';
import { PAGE_SCROLL_PROPS } from '@/components/layout/Page';
import { summarizeProgram } from '@/domain/format/describeSet';
import { formatCount } from '@/domain/format/quantities';
import { findModelByCode } from '@/domain/machineModels';
import { createUniqueSetName } from '@/domain/programSet';
import { isProgramValid } from '@/domain/validation/validateProgram';
import { useSetIndex } from '@/hooks/useProgramSets';
import { ChannelRow } from '../../../components/ChannelRow';
import { ProgramStatus } from '../../../components/ProgramStatus';
import type { ImportResult } from '../../../store/import.store';

export function ImportPreview({
  content,
  unknownModelCode,
  clampedSpeeds,
}: Extract<ImportResult, { isValid: true }>): ReactElement {
  const { programs, channelAssignments } = content;
  const uniqueName = createUniqueSetName(content.name, useSetIndex().data ?? []);
  const invalidCount = useMemo(
    () => content.programs.filter(program => !isProgramValid(program, content)).length,
    [content]
  );

  // The chemicals follow the programs, so they can wait for the second frame.
  const isFooterShown = useDeferredValue(channelAssignments.length > 0, false);

  const header = (
    <View className="gap-3 pb-3">
      <Card className="py-1.5">
        <ListRow
          leading={<IconTile icon="albums-outline" />}
          title={content.name}
          subtitle={content.siteNote}
          trailing={<Pill label={content.modelCode ?? 'No model'} />}
        />
      </Card>
      {uniqueName !== content.name && (
        <Notice
          tone="info"
          title="You already have a set with this name."
          message={`This one is saved as “${uniqueName}”.`}
        />
      )}
      {unknownModelCode !== null && (
        <Notice
          tone="warning"
          title={`Model “${unknownModelCode}” is not in this app.`}
          message="The set is imported with no model."
        />
      )}
      {invalidCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(invalidCount, 'program')} will be imported as invalid.`}
          message="Transfers skip a program until it is fixed."
        />
      )}
      <ClampWarning changes={clampedSpeeds} model={findModelByCode(content.modelCode)} />
      <SectionTitle title="In this file" detail={formatCount(programs.length, 'program')} />
    </View>
  );
  const footer = (
    <View className="gap-3 pt-3">
      <SectionTitle title="Chemicals" />
      <RowCard>
        {channelAssignments.map(({ channel }) => (
          <ChannelRow key={channel} channel={channel} assignments={channelAssignments} />
        ))}
      </RowCard>
    </View>
  );
  return (
    <FlatList
      {...PAGE_SCROLL_PROPS}
      data={programs}
      initialNumToRender={4}
      windowSize={3}
      ListHeaderComponent={header}
      ListFooterComponent={isFooterShown ? footer : null}
      renderItem={({ item: program, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === programs.length - 1}>
          <ListRow
            leading={<NumberBadge value={program.slot} />}
            title={program.name}
            subtitle={summarizeProgram(program, content)}
            trailing={
              <ProgramStatus program={program} isValid={isProgramValid(program, content)} />
            }
          />
        </CardSegment>
      )}
    />
  );
}
