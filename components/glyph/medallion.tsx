import { StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/use-colors';
import { PIGMENTS } from '../../lib/glyphs/drawing';
import { LINE_WIDTH, SPACE } from '../../lib/theme';
import { Glyph } from './glyph';

/** A sign's large glyph on a disc with a painted rim. */
export function Medallion({ signIndex }: { signIndex: number }) {
  const { outline, surface } = useColors();
  return (
    <View style={[styles.disc, styles.rim, { borderColor: outline }]}>
      <View style={[styles.disc, styles.face, { borderColor: outline, backgroundColor: surface }]}>
        <Glyph signIndex={signIndex} size={140} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: 999, borderWidth: LINE_WIDTH },
  rim: { alignSelf: 'center', padding: 5, backgroundColor: PIGMENTS.ochre },
  face: { padding: SPACE.lg },
});
