import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';

const VARIANT_CLASSES = {
  plain: 'size-touch rounded-full',
  header: 'size-touch rounded-control bg-headerControl',
  round: 'size-touch rounded-full bg-surfaceMuted',
  stepper: 'min-h-touch w-touch rounded-control bg-surfaceMuted',
  outlined: 'size-button rounded-control border border-buttonOutline bg-surface',
};

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
}: IconButtonProps): ReactElement {
  const enabledColor = variant === 'header' ? 'onHeader' : 'text';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`items-center justify-center active:opacity-60 ${VARIANT_CLASSES[variant]}`}>
      {variant === 'plain' ? (
        <Icon name={icon} size={18} color="textMuted" />
      ) : (
        <Icon name={icon} color={isDisabled ? 'outline' : enabledColor} />
      )}
    </Pressable>
  );
}
