import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const MARK_ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

type ChoiceMarkProps = { role: keyof typeof MARK_ICONS; isChecked: boolean };

export function ChoiceMark({ role, isChecked }: ChoiceMarkProps): ReactElement {
  const { checked, unchecked } = MARK_ICONS[role];
  return (
    <Icon
      name={isChecked ? checked : unchecked}
      size={24}
      color={isChecked ? 'primary' : 'outline'}
    />
  );
}

type ChoiceRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> & {
  isChecked: boolean;
  onPress: () => void;
};

export function ChoiceRow({ isChecked, ...props }: ChoiceRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      trailing={<ChoiceMark role="radio" isChecked={isChecked} />}
      pressableProps={{ role: 'radio', 'aria-checked': isChecked }}
    />
  );
}
