import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { Text } from '@/components/common/Text';
import { FILL_TYPES, type Bath } from '@/domain/bath';
import { FILL_TYPE_LABELS } from '@/domain/format/labels';
import { calculateBathTimeMin } from '@/domain/programTotals';
import { UNITS } from '@/domain/units';
import { useSettings } from '@/hooks/useSettings';
import {
  FILL_TYPE_COLORS,
  FONT_FAMILIES,
  getChannelColor,
  TEMPERATURE_COLOR,
} from '@/theme/tokens';
import { useColors } from '@/theme/useColors';
import {
  BADGE_RADIUS,
  createTemperaturePath,
  layOutTimeline,
  type TimelineColumn,
} from './layOutTimeline';

/** Used until the first layout: the width in a card on a 390 dp screen. */
const INITIAL_WIDTH = 326;
const FONT_SIZE = 11;
const AXIS_HEIGHT = 18;
const LEVEL_LABEL_SIZE = 30;
const END_LABEL_WIDTH = 62;

/** Water level, temperature and doses over time. */
export function TimelineChart({ baths }: { baths: Bath[] }): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const { columns, baselineY } = layOutTimeline(baths, width);
  const axisY = baselineY + AXIS_HEIGHT - 3;
  const labelledColumns = columns.filter(column => column.x < width - END_LABEL_WIDTH);

  return (
    <View className="gap-2">
      <View
        accessible
        role="img"
        aria-label="Timeline of the baths listed below"
        onLayout={event => setWidth(event.nativeEvent.layout.width || width)}>
        <Svg width={width} height={baselineY + AXIS_HEIGHT}>
          <Path
            d={createTemperaturePath(columns)}
            fill="none"
            stroke={TEMPERATURE_COLOR}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {columns.map(column => (
            <BathColumn key={column.bath.index} column={column} baselineY={baselineY} />
          ))}
          <G fill={colors.textMuted} fontFamily={FONT_FAMILIES.regular} fontSize={FONT_SIZE}>
            {labelledColumns.map(({ x, startMin }) => (
              <SvgText key={startMin} x={x} y={axisY}>
                {String(startMin)}
              </SvgText>
            ))}
            <SvgText x={width} y={axisY} textAnchor="end">{`${calculateBathTimeMin(
              baths
            )} min`}</SvgText>
          </G>
        </Svg>
      </View>
      <Legend baths={baths} />
    </View>
  );
}

function BathColumn({
  column,
  baselineY,
}: {
  column: TimelineColumn;
  baselineY: number;
}): ReactElement {
  const colors = useColors();
  const { temperature } = UNITS[useSettings().unitSystem];
  const { bath, x, width, levelHeight, temperatureY, badges } = column;
  return (
    <G
      fontFamily={FONT_FAMILIES.semiBold}
      fontSize={Math.min(FONT_SIZE, width / 2.2)}
      textAnchor="middle">
      <Rect
        x={x}
        y={baselineY - levelHeight}
        width={width}
        height={levelHeight}
        rx={5}
        fill={FILL_TYPE_COLORS[bath.fillType]}
        fillOpacity={0.3}
      />
      {temperatureY !== null && (
        <SvgText
          x={x + width / 2}
          y={temperatureY - 7}
          fill={colors.text}>{`${temperature.fromMetric(bath.tempC)}°`}</SvgText>
      )}
      {badges.length === 0 && width >= LEVEL_LABEL_SIZE && levelHeight >= LEVEL_LABEL_SIZE / 2 && (
        <SvgText
          x={x + width / 2}
          y={baselineY - levelHeight / 2 + 4}
          fill={colors.text}>{`${bath.levelPct}%`}</SvgText>
      )}
      {badges.map(badge => (
        <Fragment key={badge.label}>
          {badge.channel !== null && (
            <Circle
              cx={badge.x}
              cy={badge.y}
              r={BADGE_RADIUS}
              fill={getChannelColor(badge.channel)}
            />
          )}
          <SvgText
            x={badge.x}
            y={badge.y + 3.8}
            fill={badge.channel === null ? colors.text : colors.onFill}>
            {badge.label}
          </SvgText>
        </Fragment>
      ))}
    </G>
  );
}

function Legend({ baths }: { baths: Bath[] }): ReactElement {
  const fillTypes = FILL_TYPES.filter(fillType => baths.some(bath => bath.fillType === fillType));
  return (
    <View aria-hidden className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
      {baths.some(bath => bath.tempC > 0) && (
        <View className="grow flex-row items-center gap-1.5">
          <View
            className="h-[3px] w-3.5 rounded-full"
            style={{ backgroundColor: TEMPERATURE_COLOR }}
          />
          <Text variant="caption">Temperature</Text>
        </View>
      )}
      <View className="shrink flex-row flex-wrap gap-x-2.5">
        <Text variant="caption">Water:</Text>
        {fillTypes.map(fillType => (
          <View key={fillType} className="flex-row items-center gap-1">
            <View
              className="size-2 rounded-full"
              style={{ backgroundColor: FILL_TYPE_COLORS[fillType] }}
            />
            <Text variant="caption">{FILL_TYPE_LABELS[fillType].toLowerCase()}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
