import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useApp } from './app-context';

/** Has a screen reader speak the text when it comes into view. iOS has no live regions. */
export function useAnnouncement(text: string | null | undefined) {
  const { announce } = useApp().services;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (text && isFocused) announce(text);
  }, [text, isFocused, announce]);
}
