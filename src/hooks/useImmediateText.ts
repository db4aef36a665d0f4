import { useState } from 'react';

/**
 * Returns the props of a controlled text input. In a sheet, `value` comes back through Paper's
 * Portal one render late, and the native input would revert each keystroke until then.
 */
export function useImmediateText(
  value: string,
  onChange: (text: string) => void
): { value: string; onChangeText: (text: string) => void } {
  const [text, setText] = useState(value);
  const [syncedValue, setSyncedValue] = useState(value);
  if (value !== syncedValue) {
    setSyncedValue(value);
    setText(value);
  }

  function handleChangeText(newText: string): void {
    setText(newText);
    onChange(newText);
  }

  return { value: text, onChangeText: handleChangeText };
}
