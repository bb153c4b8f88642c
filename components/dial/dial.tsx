import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useReducedMotionFade } from '../../hooks/use-dial-motion';
import type { CountedPair } from '../../lib/calendar/count';
import { pairGloss, pairName, signName } from '../../lib/content/sign-names';
import { SPACE } from '../../lib/theme';
import { Glyph } from '../glyph/glyph';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { DialFace, DialMarker } from './dial-face';
import { DIAL_GRID, NUMBER_RING, SIGN_RING } from './geometry';
import { NumberDots } from './number-dots';
import { Ring, type CellProps } from './ring';

const WIDEST_DIAL = 460;
const RING_GLYPH_SIZE = 39;
const CENTRE_GLYPH_SIZE = 136;
const SWIPE_DISTANCE = 20;

function openSign(signIndex: number) {
  router.navigate(`/sign/${signIndex}`);
}

function SignCell({ index, scale }: CellProps) {
  return (
    <Touchable
      aria-label={signName(index).nahuatl}
      onPress={() => openSign(index)}
      style={styles.centred}
    >
      <Glyph signIndex={index} size={RING_GLYPH_SIZE * scale} />
    </Touchable>
  );
}

function NumberCell({ index }: CellProps) {
  const number = index + 1;
  // Upside down, these two would read as each other.
  const isAmbiguous = number === 6 || number === 9;
  return (
    <Text variant="name" allowFontScaling={false} style={isAmbiguous && styles.underlined}>
      {number}
    </Text>
  );
}

interface DialProps {
  pair: CountedPair;
  onStep(days: number): void;
}

export function Dial({ pair, onStep }: DialProps) {
  const size = Math.min(useWindowDimensions().width - 2 * SPACE.md, WIDEST_DIAL);
  const scale = size / DIAL_GRID;
  const fade = useReducedMotionFade(pair.countDay);
  const swipe = Gesture.Pan()
    .withTestId('dial-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX, velocityX }, completed) => {
      // Translation counts from where the swipe was recognised, so a short flick has none.
      const direction = Math.sign(translationX || velocityX);
      if (completed && direction !== 0) onStep(-direction);
    });

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View style={[styles.dial, { width: size, height: size }, fade]}>
        {/* A screen reader hears the centre alone, and finds the other signs in the guide. */}
        <View style={StyleSheet.absoluteFill} aria-hidden>
          <DialFace />
          <Ring shape={NUMBER_RING} indexOnTop={pair.number - 1} scale={scale} Cell={NumberCell} />
          <Ring shape={SIGN_RING} indexOnTop={pair.signIndex} scale={scale} Cell={SignCell} />
          <DialMarker />
          <NumberDots number={pair.number} />
        </View>
        <Touchable
          aria-label={`The dial shows ${pairName(pair)}, ${pairGloss(pair)}`}
          accessibilityHint="Opens the page of this sign"
          onPress={() => openSign(pair.signIndex)}
          style={styles.aboveDots}
        >
          <Glyph signIndex={pair.signIndex} size={CENTRE_GLYPH_SIZE * scale} />
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  centred: { alignItems: 'center' },
  underlined: { textDecorationLine: 'underline' },
  aboveDots: { marginBottom: 14 },
});
