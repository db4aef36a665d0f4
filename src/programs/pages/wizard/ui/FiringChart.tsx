import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Text } from '@/components/common/Text';
import { getDoseIntervals, getDosingDurationSec, type Dosing } from '@/domain/dosing';
import { getChannelColor } from '@/theme/tokens';

const MODE_TITLES = { parallel: 'All together', series: 'One after another' };

/** One track per enabled channel, showing when its output is on. */
export function FiringChart({ dosing }: { dosing: Dosing }): ReactElement {
  const intervals = getDoseIntervals(dosing);
  const totalSec = getDosingDurationSec(dosing);
  return (
    <Card className="gap-1.5 px-4 py-3.5">
      <SectionTitle title={MODE_TITLES[dosing.mode]}>
        <Text variant="captionStrong">{intervals.length > 0 ? `${totalSec} s` : 'No dosing'}</Text>
      </SectionTitle>
      {intervals.length === 0 && (
        <Text variant="caption">
          Switch on a channel to dose it in this bath, or leave them all off for plain water.
        </Text>
      )}
      {intervals.map(({ channel, startSec, durationSec }) => (
        <View
          key={channel}
          accessible
          role="img"
          aria-label={`Channel ${channel} fires from ${startSec} to ${startSec + durationSec} s`}
          className="flex-row rounded-md bg-surfaceMuted">
          <View style={{ flexGrow: startSec }} />
          <View
            className="min-w-5 basis-0 rounded-md py-px"
            style={{ flexGrow: durationSec, backgroundColor: getChannelColor(channel) }}>
            <Text allowFontScaling={false} variant="pill" color="onFill" className="ml-1.5">
              {channel}
            </Text>
          </View>
          <View style={{ flexGrow: totalSec - startSec - durationSec }} />
        </View>
      ))}
    </Card>
  );
}
