import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** Calls back when another screen or tab takes this one's place. */
export function useOnLeave(onLeave: () => void) {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', onLeave), [navigation, onLeave]);
}
