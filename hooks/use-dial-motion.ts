import { useEffect, useRef } from 'react';
import {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { shortestTurn } from '../lib/dial';

const TURN_MS = 520;
const FADE_MS = 260;

/** The style that turns a ring until cell `index` is on top. With reduced motion it jumps. */
export function useRingTurn(index: number, count: number) {
  // Counted on past `count` and below zero, so that 13 to 1 is one step and not twelve back.
  const target = useRef(index);
  const steps = useSharedValue(index);

  useEffect(() => {
    target.current += shortestTurn(target.current, index, count);
    steps.set(withTiming(target.current, { duration: TURN_MS, easing: Easing.out(Easing.cubic) }));
  }, [index, count, steps]);

  return useAnimatedStyle(() => ({ transform: [{ rotate: `${(steps.get() * 360) / count}deg` }] }));
}

/** The style that fades the dial in on each new day, for those who have reduced motion. */
export function useReducedMotionFade(countDay: number) {
  const reducedMotion = useReducedMotion();
  const opacity = useSharedValue(1);

  useEffect(() => {
    if (!reducedMotion) return;
    opacity.set(0);
    opacity.set(withTiming(1, { duration: FADE_MS, reduceMotion: ReduceMotion.Never }));
  }, [countDay, reducedMotion, opacity]);

  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
