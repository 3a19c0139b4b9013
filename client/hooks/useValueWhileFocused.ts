import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Holds `value` while the screen is covered, so that its change animates when the user returns. */
export function useValueWhileFocused(value: number): number {
  const isFocused = useIsFocused();
  const [heldValue, setHeldValue] = useState(value);
  if (isFocused && heldValue !== value) setHeldValue(value);
  return isFocused ? value : heldValue;
}
