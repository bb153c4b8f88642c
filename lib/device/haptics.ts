import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function tick(): void {
  // A missing tap is no reason to interrupt what the user is doing.
  impactAsync(ImpactFeedbackStyle.Light).catch((error: unknown) => {
    console.warn('The haptic tap failed.', error);
  });
}
