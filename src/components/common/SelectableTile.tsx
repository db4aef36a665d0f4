import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';
import { SHADOWS } from '@/theme/tokens';

type SelectableTileProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  className: string;
  children: ReactNode;
};

/** A radio button in the form of a card, outlined while selected. */
export function SelectableTile({
  label,
  isSelected,
  onPress,
  className,
  children,
}: SelectableTileProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={`items-center border-2 bg-surface active:opacity-60 ${
        isSelected ? 'border-primary' : 'border-surface'
      } ${className}`}
      style={{ boxShadow: SHADOWS.card }}>
      {children}
    </Pressable>
  );
}
