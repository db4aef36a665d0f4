import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SectionTitle } from '@/components/common/SectionTitle';
import type { Bath } from '@/domain/bath';
import type { ChannelAssignment } from '@/domain/channelAssignment';
import { calculateProgramTotals, sumDosesByChannel } from '@/domain/programTotals';
import { DoseList } from '../../../components/DoseList';

type TotalsCardProps = { baths: Bath[]; channelAssignments: ChannelAssignment[] };

export function TotalsCard({ baths, channelAssignments }: TotalsCardProps): ReactElement {
  const { bathTimeMin, spinTimeMin, totalTimeMin } = calculateProgramTotals(baths);
  const doses = sumDosesByChannel(baths);
  return (
    <View className="gap-3 pt-3">
      <SectionTitle title="Totals per load" />
      <RowCard>
        <ListRow
          leading={<IconTile icon="time-outline" />}
          title={`${totalTimeMin} min`}
          subtitle={`${bathTimeMin} min of baths and ${spinTimeMin} of spin, plus filling and heating`}
        />
        {doses.length > 0 && (
          <ListRow leading={<IconTile icon="flask-outline" />} title="Chemicals">
            <DoseList doses={doses} channelAssignments={channelAssignments} />
          </ListRow>
        )}
      </RowCard>
    </View>
  );
}
