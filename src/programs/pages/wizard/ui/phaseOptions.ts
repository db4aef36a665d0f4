import type { IconName } from '@/components/common/Icon';
import type { TileOption } from '@/components/common/OptionTiles';
import { AGITATION_IDS, DRAIN_TYPES, FILL_TYPES } from '@/domain/bath';
import { AGITATION_LABELS, DRAIN_TYPE_LABELS, FILL_TYPE_LABELS } from '@/domain/format/labels';
import { AGITATION_COLORS, DRAIN_TYPE_COLORS, FILL_TYPE_COLORS } from '@/theme/tokens';

type OptionDetails<Value extends string> = Record<Value, { icon: IconName; description: string }>;

export const FILL_TYPE_DETAILS = {
  cold: { icon: 'snow-outline', description: 'Rinses and first flushes' },
  hot: { icon: 'flame-outline', description: 'Main wash and bleach' },
  mixed: { icon: 'color-filter-outline', description: 'Hot and cold together' },
  recirculate: { icon: 'sync-outline', description: 'Reuses stored water' },
} as const;

export const FILL_TYPE_OPTIONS = createOptions(
  FILL_TYPES,
  FILL_TYPE_LABELS,
  FILL_TYPE_COLORS,
  FILL_TYPE_DETAILS
);

export const AGITATION_OPTIONS = createOptions(AGITATION_IDS, AGITATION_LABELS, AGITATION_COLORS, {
  gentle: { icon: 'leaf-outline', description: 'Delicates and wool' },
  normal: { icon: 'sync-outline', description: 'Most linen' },
  heavy: { icon: 'barbell-outline', description: 'Workwear and mats' },
  soak: { icon: 'hourglass-outline', description: 'Loosens set stains' },
});

export const DRAIN_TYPE_OPTIONS = createOptions(DRAIN_TYPES, DRAIN_TYPE_LABELS, DRAIN_TYPE_COLORS, {
  normal: { icon: 'funnel-outline', description: 'Empties, no spin' },
  spinLow: { icon: 'reload-outline', description: 'Between rinses' },
  spinHigh: { icon: 'speedometer-outline', description: 'Final extraction' },
  noDrain: { icon: 'water-outline', description: 'Keeps the water' },
});

function createOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
  colors: Record<Value, string>,
  details: OptionDetails<Value>
): TileOption<Value>[] {
  return values.map(value => ({
    value,
    label: labels[value],
    color: colors[value],
    ...details[value],
  }));
}
