import { Alegreya_400Regular } from '@expo-google-fonts/alegreya/400Regular';
import { Alegreya_400Regular_Italic } from '@expo-google-fonts/alegreya/400Regular_Italic';
import { Alegreya_700Bold } from '@expo-google-fonts/alegreya/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { FONTS } from '../lib/theme';
import { useApp } from './app-context';

/** Launches the app behind the splash screen, and returns whether it is ready to show. */
export function useLaunch(): boolean {
  const { stores, launch } = useStore(useApp().store);
  const [fontsLoaded, fontError] = useFonts({
    [FONTS.regular]: Alegreya_400Regular,
    [FONTS.italic]: Alegreya_400Regular_Italic,
    [FONTS.bold]: Alegreya_700Bold,
  });
  // Without its fonts the app still works, in the system's.
  const ready = stores !== null && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (stores === null) void launch();
  }, [stores, launch]);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return ready;
}
