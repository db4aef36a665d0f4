import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** A covered page keeps its last value, so that a save re-renders only the visible page. */
export function useValueWhileFocused<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [visibleValue, setVisibleValue] = useState(value);
  if (visibleValue !== value && (isFocused || visibleValue === undefined)) {
    setVisibleValue(value);
  }
  return visibleValue;
}
