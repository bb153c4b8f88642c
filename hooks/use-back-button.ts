import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes over Android's back button while the component is mounted and `active` holds. */
export function useBackButton(onBack: () => void, active = true) {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (!active) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => listener.remove();
  }, [active]);
}
