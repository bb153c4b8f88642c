import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/use-announcement';
import { ASPECT_IDS, ASPECTS, type Aspect } from '../../lib/practice/aspects';
import { describeStar, type Star } from '../../lib/practice/star';
import { LIMITED_TEXT_SCALE, NIGHT, SPACE } from '../../lib/theme';
import { Panel, useCellStyle } from '../ui/panel';
import { Text } from '../ui/text';
import { TextLink } from '../ui/text-link';
import { Touchable } from '../ui/touchable';
import { AspectLine } from './aspect-line';
import { StarFigure } from './star-figure';

function AspectPanel({ aspect }: { aspect: Aspect }) {
  const { name, god, colour, direction, meaning } = ASPECTS[aspect];
  useAnnouncement(meaning);
  return (
    <Panel style={styles.panel}>
      <AspectLine aspect={aspect} text={name} />
      <Text>
        Citlali ties it to the god {god}, the colour {colour} and the {direction}.
      </Text>
      <TextLink
        label="Where the four aspects come from"
        onPress={() => router.navigate('/guide/aspects')}
      />
    </Panel>
  );
}

export function NightSky({ star }: { star: Star }) {
  const [picked, setPicked] = useState<Aspect | null>(null);
  const pick = (aspect: Aspect) => setPicked(aspect === picked ? null : aspect);

  return (
    <>
      <LinearGradient colors={[NIGHT.zenith, NIGHT.horizon]} style={[useCellStyle(), styles.sky]}>
        <View accessible role="img" aria-label={describeStar(star)} style={StyleSheet.absoluteFill}>
          <StarFigure star={star} />
        </View>
        {ASPECT_IDS.map((aspect) => (
          <Touchable
            key={aspect}
            aria-expanded={aspect === picked}
            onPress={() => pick(aspect)}
            style={[styles.arm, styles[ASPECTS[aspect].direction]]}
          >
            <Text
              variant="gloss"
              maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
              style={[styles.name, aspect === picked && styles.picked]}
            >
              {ASPECTS[aspect].name}
            </Text>
          </Touchable>
        ))}
      </LinearGradient>
      {picked && <AspectPanel aspect={picked} />}
    </>
  );
}

const styles = StyleSheet.create({
  sky: { aspectRatio: 1, overflow: 'hidden', alignItems: 'center' },
  // Each button covers its arm as well as its name.
  arm: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SPACE.sm,
  },
  north: { top: 0, height: '44%', justifyContent: 'flex-start' },
  south: { bottom: 0, height: '44%' },
  east: { right: 0, top: '42%', width: '44%', height: '22%', alignItems: 'flex-end' },
  west: { left: 0, top: '42%', width: '44%', height: '22%', alignItems: 'flex-start' },
  name: { color: NIGHT.starlight, paddingHorizontal: SPACE.xs },
  picked: { textDecorationLine: 'underline' },
  panel: { paddingVertical: SPACE.sm },
});
