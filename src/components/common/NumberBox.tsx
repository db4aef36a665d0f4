import { useRef, type ReactElement } from 'react';
import { Pressable, useWindowDimensions, type TextInput } from 'react-native';
import { clampToRange } from '@/domain/limits';
import type { NumberInput } from '@/hooks/useNumberInput';
import { TEXT_STYLES } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { PlainInput } from './PlainInput';
import { COMPACT_FONT_SCALE, Text } from './Text';

/** The width of Inter's widest digit, as a share of the font size. */
const DIGIT_WIDTH_RATIO = 0.68;
const MAX_VISIBLE_DIGIT_COUNT = 5;

const SIZES = {
  regular: {
    variant: 'title',
    unitVariant: 'captionStrong',
    minDigitCount: 3,
    className: 'items-center rounded-control border px-1.5',
    idleBorder: 'border-outline',
  },
  large: {
    variant: 'value',
    unitVariant: 'question',
    minDigitCount: 1,
    className: 'items-baseline border-b-2 px-1',
    idleBorder: 'border-border',
  },
} as const;

type NumberBoxProps = { input: NumberInput; size?: keyof typeof SIZES; className?: string };

/** The typed value of a number input, with its unit. */
export function NumberBox({
  input,
  size = 'regular',
  className = 'min-w-touch',
}: NumberBoxProps): ReactElement {
  const { variant, unitVariant, minDigitCount, idleBorder, className: sizeClassName } = SIZES[size];
  const { symbol } = input.options.unit;
  const textAlign = symbol === '' ? 'center' : 'right';
  const inputRef = useRef<TextInput>(null);
  const fontScale = Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);
  const digitCount = clampToRange(input.inputProps.value.length, {
    min: minDigitCount,
    max: MAX_VISIBLE_DIGIT_COUNT,
  });
  const width = digitCount * TEXT_STYLES[variant].fontSize * DIGIT_WIDTH_RATIO * fontScale + 2;
  const validBorder = input.isFocused ? 'border-primary' : idleBorder;

  return (
    // The Pressable extends the input's touch target over the unit and the padding.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      className={`flex-row justify-center gap-1 ${
        input.error ? 'border-danger' : validBorder
      } ${sizeClassName} ${className}`}>
      <PlainInput
        ref={inputRef}
        variant={variant}
        style={{ width, textAlign }}
        {...input.inputProps}
      />
      {symbol !== '' && (
        <Text isCompact variant={unitVariant} color="textMuted">
          {symbol}
        </Text>
      )}
    </Pressable>
  );
}

export function NumberMessage({ input }: { input: NumberInput }): ReactElement | null {
  const message = input.error ?? input.notice;
  return message ? (
    <Text variant="captionStrong" color={input.error ? 'danger' : 'warning'}>
      {message}
    </Text>
  ) : null;
}

/** A negative step decreases the value. */
export function StepButton({ input, step }: { input: NumberInput; step: number }): ReactElement {
  const { label, value, range } = input.options;
  return (
    <IconButton
      variant="stepper"
      icon={step > 0 ? 'add' : 'remove'}
      label={`${step > 0 ? 'Increase' : 'Decrease'} ${label.toLowerCase()}`}
      isDisabled={value === (step > 0 ? range.max : range.min)}
      onPress={() => input.setValue(value + step)}
    />
  );
}
