import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes screen readers speak `text` each time it changes. iOS has no live regions. */
export function useChangeAnnouncement(text: string | undefined): void {
  const previousText = useRef(text);
  useEffect(() => {
    if (text && text !== previousText.current) AccessibilityInfo.announceForAccessibility(text);
    previousText.current = text;
  }, [text]);
}
