import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { ChoiceMark } from '@/components/common/ChoiceRow';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { FillStrip } from '@/components/laundry/FillStrip';
import { summarizeBaths } from '@/domain/format/describeBath';
import type { ProgramTemplate, TemplateName } from '@/domain/templates/programTemplates';

const TEMPLATE_ICONS: Record<TemplateName, IconName> = {
  'White sheets': 'bed-outline',
  'White towels': 'layers-outline',
  'Coloured linen': 'color-palette-outline',
  'Healthcare linen': 'medkit-outline',
  'Table linen': 'wine-outline',
  'Kitchen rags': 'restaurant-outline',
  'Incontinence pads': 'bandage-outline',
  'Microfibre mops': 'brush-outline',
  Delicates: 'flower-outline',
  'Rinse and spin': 'sync-outline',
};

type TemplateTileProps = {
  template: ProgramTemplate & { name: TemplateName };
  isSelected: boolean;
  onToggle: () => void;
  onPreview: () => void;
};

export function TemplateTile({
  template,
  isSelected,
  onToggle,
  onPreview,
}: TemplateTileProps): ReactElement {
  return (
    <Card className={`grow basis-2/5 border-2 ${isSelected ? 'border-primary' : 'border-surface'}`}>
      <Pressable
        role="checkbox"
        aria-label={template.name}
        aria-checked={isSelected}
        onPress={onToggle}
        className="grow p-3 active:opacity-60">
        <View className="mb-2 flex-row items-start justify-between">
          <IconTile icon={TEMPLATE_ICONS[template.name]} />
          <ChoiceMark role="checkbox" isChecked={isSelected} />
        </View>
        <Text isCompact variant="title">
          {template.name}
        </Text>
        <Text variant="caption" className="grow">
          {summarizeBaths(template.baths)}
        </Text>
        <FillStrip baths={template.baths} className="mt-2" />
      </Pressable>
      <Pressable
        role="button"
        aria-label={`Preview ${template.name}`}
        onPress={onPreview}
        className="mx-3 min-h-touch flex-row items-center justify-center gap-1.5 border-t border-border active:opacity-60">
        <Icon name="eye-outline" size={18} color="textMuted" />
        <Text isCompact variant="label" color="textMuted">
          Preview
        </Text>
      </Pressable>
    </Card>
  );
}
