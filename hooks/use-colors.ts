import { useColorScheme } from 'react-native';

import { AMATE, OBSIDIAN, type Colors } from '../lib/theme';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? OBSIDIAN : AMATE;
}
