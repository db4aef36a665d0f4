import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { formatQuantity, formatRange } from '@/domain/format/quantities';
import { clampToRange, type Range } from '@/domain/limits';
import { parseNumber, type ParsedNumber } from '@/domain/parseNumber';
import type { Unit } from '@/domain/units';
import { useAnnouncement } from './useAnnouncement';
import { useFieldValidity } from './useFormValidity';

export type NumberInputOptions = {
  label: string;
  /** Metric, like `range` and the argument of onChange. */
  value: number;
  range: Range;
  unit: Unit;
  /** Receives only values within the range. */
  onChange: (value: number) => void;
  /** Clamps an out-of-range value, with a notice, when the field is left. */
  isClampedOnBlur?: boolean;
  /** An empty field stands for the value 0. */
  isOptional?: boolean;
};

export type NumberInput = {
  options: NumberInputOptions;
  inputProps: TextInputProps & { value: string };
  isFocused: boolean;
  error: string | null;
  notice: string | null;
  /** For steppers and presets. Clamps the value and replaces any typed text. */
  setValue: (value: number) => void;
};

export function useNumberInput(options: NumberInputOptions): NumberInput {
  const { value, range, unit, onChange, isOptional } = options;
  const [edit, setEdit] = useState<{ text: string; initialValue: number } | null>(null);
  const [notice, setNotice] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);

  const parsed = edit && parseText(edit.text);
  const error = parsed && describeParseError(parsed, options);
  useFieldValidity(!error);
  useAnnouncement(error ?? notice);

  function parseText(text: string): ParsedNumber {
    const result = parseNumber(text, unit, range);
    return result.status === 'empty' && isOptional ? { status: 'valid', value: 0 } : result;
  }

  function setValue(newValue: number): void {
    setEdit(null);
    setNotice(null);
    onChange(clampToRange(newValue, range));
  }

  function handleChangeText(text: string): void {
    const initialValue = edit?.initialValue ?? value;
    const result = parseText(text);
    setEdit({ text, initialValue });
    setNotice(null);
    // Invalid text restores the initial value, so that typing "95" does not leave 9 behind.
    onChange(result.status === 'valid' ? result.value : initialValue);
  }

  function handleBlur(): void {
    setIsFocused(false);
    if (parsed?.status === 'valid') {
      setEdit(null);
    } else if (parsed?.status === 'outOfRange' && options.isClampedOnBlur) {
      const limit = formatQuantity(clampToRange(parsed.value, range), unit);
      setValue(parsed.value);
      setNotice(`Changed to ${limit}, the ${parsed.value > range.max ? 'maximum' : 'minimum'}.`);
    }
  }

  const valueText = isOptional && value === 0 ? '' : String(unit.fromMetric(value));
  const inputProps: NumberInput['inputProps'] = {
    'aria-label': options.label,
    value: edit?.text ?? valueText,
    inputMode: unit.fractionDigits > 0 ? 'decimal' : 'numeric',
    enterKeyHint: 'done',
    selectTextOnFocus: true,
    onChangeText: handleChangeText,
    onFocus: () => setIsFocused(true),
    onBlur: handleBlur,
  };
  return { options, inputProps, isFocused, error, notice, setValue };
}

function describeParseError(
  { status }: ParsedNumber,
  { range, unit }: NumberInputOptions
): string | null {
  if (status === 'valid') {
    return null;
  }
  return status === 'fraction' ? 'Enter a whole number.' : `Enter ${formatRange(range, unit)}.`;
}
