import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { Pill } from '@/components/common/Pill';
import { Text } from '@/components/common/Text';
import { formatRelativeDate } from '@/domain/format/dates';
import type { ProgramSet } from '@/domain/programSet';
import { useProgramSet } from '@/hooks/useProgramSets';
import { useIsLargeText } from '@/hooks/useScreenMetrics';
import type { SetIndexEntry } from '@/storage/setIndex';
import { SetActions } from '../../../components/SetActions';
import { SlotMeter } from './SlotMeter';
import { UnreadableSetCard } from './UnreadableSetCard';

/** Shows the index entry at once, and the rest when its set has loaded. */
export const SetRow = memo((entry: SetIndexEntry): ReactElement => {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { data: set, isError, refetch } = useProgramSet(entry.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (isError) {
    return <UnreadableSetCard entry={entry} onRetry={refetch} />;
  }
  return (
    <Card className="mb-3">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('SetEditor', { setId: entry.id })}
        className="gap-2.5 px-4 pb-3 pt-4 active:opacity-60">
        <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1">
          <IconTile icon={set?.source === 'readBack' ? 'archive-outline' : 'albums-outline'} />
          <View className={isLargeText ? 'grow basis-3/4' : 'flex-1'}>
            <Text variant="title">{entry.name}</Text>
            <Text variant="caption" numberOfLines={1}>
              {entry.siteNote || 'No site note'}
            </Text>
          </View>
          <Pill label={entry.modelCode ?? 'No model'} />
        </View>
        <SlotMeter programCount={set?.programs.length ?? null} />
        <View className="min-h-6 flex-row flex-wrap content-center items-center justify-between gap-x-2 gap-y-1 pr-7">
          <Text variant="caption">Updated {formatRelativeDate(entry.updatedAt)}</Text>
          {set && <SetStatusPill set={set} />}
        </View>
      </Pressable>
      <View className="absolute bottom-0 right-0">
        <IconButton
          icon="ellipsis-vertical"
          label={`Actions for ${entry.name}`}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      {set && isMenuOpen && <SetActions set={set} onClose={() => setIsMenuOpen(false)} />}
    </Card>
  );
});

function SetStatusPill({ set }: { set: ProgramSet }): ReactElement | null {
  const invalidCount = set.programs.filter(program => !program.valid).length;
  if (invalidCount > 0) {
    return (
      <Pill
        tone="warning"
        icon="warning"
        label={`${invalidCount} ${invalidCount === 1 ? 'needs' : 'need'} attention`}
      />
    );
  }
  if (set.source === 'local') {
    return null;
  }
  return <Pill tone="info" label={set.source === 'readBack' ? 'Read from machine' : 'Imported'} />;
}
